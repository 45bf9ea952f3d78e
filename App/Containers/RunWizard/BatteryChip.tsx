import {useTranslation} from 'react-i18next';

import {HeaderChip} from '../../Components/HeaderChip';
import {isBatteryLow} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {selectConnectedProbe} from '../../Stores/Probe/Selectors';
import {Colors} from '../../Theme';

export function BatteryChip({onPress}: {onPress?: () => void}) {
  const {t} = useTranslation();
  const probe = useAppSelector(selectConnectedProbe);
  if (!probe) {
    const text = t('wizard.probe.missing');
    return (
      <HeaderChip
        icon="bluetooth-off"
        iconColor={Colors.action}
        text={text}
        label={text}
        onPress={onPress}
      />
    );
  }
  if (probe.batteryPct === null) {
    return (
      <HeaderChip
        icon="bluetooth-connect"
        iconColor={Colors.onHeaderPositive}
        text={t('wizard.probe.connected')}
        label={t('wizard.probe.connectedLabel')}
        onPress={onPress}
      />
    );
  }
  const isLow = isBatteryLow(probe);
  return (
    <HeaderChip
      icon={isLow ? 'battery-alert-variant-outline' : 'battery'}
      iconColor={isLow ? Colors.action : Colors.onHeaderPositive}
      text={`${probe.batteryPct}\u00A0%`}
      label={t('wizard.probe.battery', {percent: probe.batteryPct})}
      onPress={onPress}
    />
  );
}
