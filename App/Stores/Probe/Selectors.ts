import type {RootState} from '../RootState';

export const selectConnectedProbe = (state: RootState) => state.probe.connectedProbe;
export const selectIsReconnecting = (state: RootState) => state.probe.isReconnecting;

/** The latest valid reading, rounded as the run rules round it. */
export const selectLiveTempC = (state: RootState) => state.probe.liveTempC;

/** No valid reading has arrived for more than 5 s. */
export const selectIsReadingStale = (state: RootState) => state.probe.isStale;
