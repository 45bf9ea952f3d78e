import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Icon, type IconName} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {getSignalStrength, type DiscoveredProbe, type SignalStrength} from '../../Models/Probe';
import {ProbeActions} from '../../Stores/Probe/Actions';
import {Colors} from '../../Theme';

const SIGNAL_ICONS: Record<SignalStrength | 'unknown', IconName> = {
  strong: 'signal-cellular-3',
  medium: 'signal-cellular-2',
  weak: 'signal-cellular-1',
  unknown: 'signal-cellular-outline',
};

type Props = {probe: DiscoveredProbe; isDisabled: boolean};

export function ProbeRow({probe: {id, name, rssiDbm}, isDisabled}: Props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const strength = rssiDbm === null ? 'unknown' : getSignalStrength(rssiDbm);
  return (
    <ListRow
      icon="thermometer-bluetooth"
      title={name}
      subtitle={t(`device.signal.${strength}`, {rssi: String(rssiDbm).replace('-', '−')})}
      trailing={<Icon name={SIGNAL_ICONS[strength]} color={Colors.textMuted} />}
      disabled={isDisabled}
      onPress={() => dispatch(ProbeActions.connect({id, name}))}
    />
  );
}
