import {useAppSelector} from '../../Stores/Hooks';
import {
  selectConnectedProbe,
  selectIsReadingStale,
  selectLiveTempC,
} from '../../Stores/Probe/Selectors';

/** Null while the probe is disconnected or silent, so that an old value is never shown as live. */
export function useCurrentTempC(): number | null {
  return useAppSelector(state =>
    selectConnectedProbe(state) && !selectIsReadingStale(state) ? selectLiveTempC(state) : null,
  );
}
