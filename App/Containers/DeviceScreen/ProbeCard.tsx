import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {Card, Divider} from '../../Components/Card';
import {Spinner} from '../../Components/Spinner';
import {Statistic} from '../../Components/Statistic';
import {useFormatter} from '../../Localization/useFormatter';
import {isBatteryLow, type ProbeDetails} from '../../Models/Probe';
import {useAppSelector} from '../../Stores/Hooks';
import {
  selectConnectionStatus,
  selectConnectedProbe,
  selectCurrentTempC,
  selectLiveTempC,
} from '../../Stores/Probe/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './DeviceScreenStyle';

const MISSING_VALUE = '–';

const BADGES = {
  connected: {tone: 'positive', icon: 'bluetooth-connect'},
  stale: {tone: 'warning', icon: 'alert-outline'},
  connecting: {tone: 'neutral', icon: 'bluetooth'},
  reconnecting: {tone: 'warning', icon: 'bluetooth'},
} as const;

export function ProbeCard({name}: {name: string}) {
  const {t} = useTranslation();
  const probe = useAppSelector(selectConnectedProbe);
  const status = useAppSelector(selectConnectionStatus);

  return (
    <Card>
      <View style={CommonStyles.row}>
        <AppText role="heading" variant="rowStrong" style={CommonStyles.fill}>
          {name}
        </AppText>
        {status !== 'disconnected' && (
          <Badge {...BADGES[status]} text={t(`device.status.${status}`)} />
        )}
      </View>
      {probe ? (
        <>
          <ProbeTemperature />
          <Divider />
          <ProbeStatistics probe={probe} />
        </>
      ) : (
        <View style={styles.cardBody}>
          <Spinner size="large" />
          <AppText color={Colors.textMuted} isCentered style={styles.hint}>
            {t(status === 'reconnecting' ? 'device.reconnectingHint' : 'device.connectingHint')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function ProbeTemperature() {
  const {t} = useTranslation();
  const {formatDecimal} = useFormatter();
  const tempC = useAppSelector(selectLiveTempC);
  const isCurrent = useAppSelector(selectCurrentTempC) !== null;

  return (
    <View accessible style={styles.cardBody}>
      <View style={styles.temperature}>
        <AppText variant="valueHuge" color={isCurrent ? Colors.text : Colors.inputBorder}>
          {tempC === null ? MISSING_VALUE : formatDecimal(tempC)}
        </AppText>
        <AppText variant="heading" color={Colors.textMuted} style={styles.unit}>
          °C
        </AppText>
      </View>
      {!isCurrent && (
        <AppText variant="caption" color={Colors.textMuted} isCentered>
          {t(tempC === null ? 'device.waitingForReading' : 'device.lastReading')}
        </AppText>
      )}
    </View>
  );
}

function ProbeStatistics({probe}: {probe: ProbeDetails}) {
  const {t} = useTranslation();
  const {batteryPct, firmware, serial} = probe;
  return (
    <View style={styles.details}>
      <Statistic
        variant="rowStrong"
        label={t('device.battery')}
        value={
          batteryPct === null ? MISSING_VALUE : t('device.batteryLevel', {percent: batteryPct})
        }
        color={isBatteryLow(probe) ? Colors.failed : undefined}
      />
      <Statistic
        variant="rowStrong"
        label={t('device.firmware')}
        value={firmware || MISSING_VALUE}
      />
      <Statistic variant="rowStrong" label={t('device.serial')} value={serial || MISSING_VALUE} />
    </View>
  );
}
