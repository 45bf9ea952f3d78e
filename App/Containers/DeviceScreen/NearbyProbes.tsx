import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {RowCard} from '../../Components/Card';
import {EmptyState} from '../../Components/EmptyState';
import type {IconName} from '../../Components/Icon';
import {SectionLabel} from '../../Components/SectionLabel';
import {Spinner} from '../../Components/Spinner';
import type {ScanStatus} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {ProbeActions} from '../../Stores/Probe/Actions';
import {
  selectConnectingProbe,
  selectOtherProbes,
  selectScanStatus,
} from '../../Stores/Probe/Selectors';
import {Colors, CommonStyles, type Tone} from '../../Theme';
import {styles} from './DeviceScreenStyle';
import {ProbeRow} from './ProbeRow';

const EMPTY_STATES: Record<ScanStatus, {icon: IconName; tone: Tone}> = {
  scanning: {icon: 'bluetooth-audio', tone: 'neutral'},
  throttled: {icon: 'timer-sand', tone: 'neutral'},
  finished: {icon: 'thermometer-off', tone: 'neutral'},
  locationOff: {icon: 'map-marker-off-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'negative'},
};

export function NearbyProbes({hasCurrentProbe}: {hasCurrentProbe: boolean}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const probes = useAppSelector(selectOtherProbes);
  const scanStatus = useAppSelector(selectScanStatus);
  const isConnecting = useAppSelector(selectConnectingProbe) !== null;
  const isSearching = scanStatus === 'scanning' || scanStatus === 'throttled';
  const isLocationOff = scanStatus === 'locationOff';
  const startScan = () => dispatch(ProbeActions.startScan());
  const openLocationSettings = () => dispatch(ProbeActions.openSystemSettings('location'));

  if (probes.length === 0 && (!hasCurrentProbe || isLocationOff)) {
    return (
      <EmptyState
        {...EMPTY_STATES[scanStatus]}
        title={t(`device.scan.${scanStatus}.title`)}
        message={t(`device.scan.${scanStatus}.message`)}
      >
        {isLocationOff && (
          <Button label={t('common.openSettings')} onPress={openLocationSettings} />
        )}
        {isSearching ? (
          <Spinner size="large" />
        ) : (
          <Button
            variant={isLocationOff ? 'secondary' : 'primary'}
            label={t('device.searchAgain')}
            onPress={startScan}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <View style={[CommonStyles.row, styles.listHeader]}>
        <SectionLabel text={t(hasCurrentProbe ? 'device.otherNearby' : 'device.nearby')} />
        {isSearching && <Spinner />}
      </View>
      {probes.length > 0 ? (
        <RowCard>
          {probes.map(probe => (
            <ProbeRow key={probe.id} probe={probe} isDisabled={isConnecting} />
          ))}
        </RowCard>
      ) : (
        <AppText color={Colors.textMuted}>
          {t(
            scanStatus === 'finished' ? 'device.noOtherProbes' : `device.scan.${scanStatus}.title`,
          )}
        </AppText>
      )}
      {!isSearching && !isConnecting && (
        <Button variant="text" icon="refresh" label={t('device.searchAgain')} onPress={startScan} />
      )}
    </>
  );
}
