import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {isBatteryLow} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {ProbeActions} from '../../Stores/Probe/Actions';
import {
  selectConnectedProbe,
  selectConnectFailure,
  selectHasSensorError,
  selectIsReadingStale,
} from '../../Stores/Probe/Selectors';

export function ProbeWarnings() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const probe = useAppSelector(selectConnectedProbe);
  const failure = useAppSelector(selectConnectFailure);
  const isStale = useAppSelector(selectIsReadingStale);
  const hasSensorError = useAppSelector(selectHasSensorError);

  function renderConnectButton(label: string, id: string, name: string) {
    const connect = () => dispatch(ProbeActions.connect({id, name}));
    return <Button variant="secondary" label={label} onPress={connect} />;
  }

  return (
    <>
      {failure && (
        <Callout
          tone="negative"
          title={t(`device.${failure.reason}.title`, {name: failure.probeName})}
          message={t(`device.${failure.reason}.message`)}
          action={
            failure.reason === 'connectFailed' &&
            renderConnectButton(t('common.tryAgain'), failure.probeId, failure.probeName)
          }
        />
      )}
      {hasSensorError && (
        <Callout
          tone="negative"
          icon="thermometer-alert"
          title={t('device.sensorError.title')}
          message={t('device.sensorError.message')}
        />
      )}
      {probe && isStale && !hasSensorError && (
        <Callout
          tone="warning"
          title={t('device.stale.title')}
          message={t('device.stale.message')}
          action={renderConnectButton(t('device.stale.action'), probe.id, probe.name)}
        />
      )}
      {probe && isBatteryLow(probe) && (
        <Callout
          tone="warning"
          icon="battery-alert-variant-outline"
          title={t('device.lowBattery.title')}
          message={t('device.lowBattery.message')}
        />
      )}
    </>
  );
}
