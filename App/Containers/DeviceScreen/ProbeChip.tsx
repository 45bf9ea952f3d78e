import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {HeaderChip} from '../../Components/HeaderChip';
import type {IconName} from '../../Components/Icon';
import {useFormatter} from '../../Localization/useFormatter';
import {isBatteryLow} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {
  selectBluetoothStatus,
  selectConnectedProbe,
  selectConnectionStatus,
  selectCurrentTempC,
} from '../../Stores/Probe/Selectors';
import {Colors} from '../../Theme';
import type {Navigation} from '../Root/Routes';

const APPEARANCES = {
  connected: {icon: 'bluetooth-connect', iconColor: Colors.onHeaderPositive},
  stale: {icon: 'alert-outline', iconColor: Colors.action},
  connecting: {icon: 'bluetooth-audio', iconColor: Colors.onHeaderMuted},
  reconnecting: {icon: 'bluetooth-audio', iconColor: Colors.action},
  disconnected: {icon: 'bluetooth', iconColor: Colors.onHeaderMuted},
  poweredOff: {icon: 'bluetooth-off', iconColor: Colors.action},
  lowBattery: {icon: 'battery-alert-variant-outline', iconColor: Colors.action},
} satisfies Record<string, {icon: IconName; iconColor: string}>;

export function ProbeChip() {
  const {t} = useTranslation();
  const {formatTemperature} = useFormatter();
  const navigation = useNavigation<Navigation>();
  const probe = useAppSelector(selectConnectedProbe);
  const tempC = useAppSelector(selectCurrentTempC);
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const isPoweredOff = useAppSelector(selectBluetoothStatus) === 'poweredOff';

  const status = isPoweredOff ? 'poweredOff' : connectionStatus;
  const isConnected = probe !== null && status === 'connected';
  const hasLowBattery = isConnected && isBatteryLow(probe);
  const text =
    isConnected && tempC !== null ? formatTemperature(tempC) : t(`probeChip.status.${status}`);

  return (
    <HeaderChip
      {...APPEARANCES[hasLowBattery ? 'lowBattery' : status]}
      text={text}
      label={t(hasLowBattery ? 'probeChip.lowBatteryLabel' : 'probeChip.label', {status: text})}
      onPress={() => navigation.navigate('Device')}
    />
  );
}
