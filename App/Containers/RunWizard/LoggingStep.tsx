import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {Icon} from '../../Components/Icon';
import {ProgressBar} from '../../Components/ProgressBar';
import {TemperatureChart} from '../../Components/TemperatureChart';
import {formatDuration} from '../../Localization/Formatter';
import {LOG_DURATION_MS} from '../../Models/RunStateMachine';
import {THRESHOLD_C} from '../../Models/Temperature';
import {useAppSelector} from '../../Stores/Hooks';
import {selectCurrentTempC} from '../../Stores/Probe/Selectors';
import {selectCurrentRun, selectPhaseElapsedSeconds} from '../../Stores/Wizard/Selectors';
import {Colors} from '../../Theme';
import {LiveTemperature} from './LiveTemperature';
import {MeasuringScreen} from './MeasuringScreen';
import {styles} from './RunWizardStyle';
import type {StepProps} from './WizardHeader';

const LIVE_STATUSES = {
  aboveThreshold: {icon: 'check', color: Colors.passed},
  atThreshold: {icon: 'thermometer', color: Colors.textMuted},
  noSignal: {icon: 'alert-outline', color: Colors.failed},
} as const;

export function LoggingStep({currentTap}: StepProps) {
  return (
    <MeasuringScreen currentTap={currentTap} step="logging">
      <Countdown />
      <Card style={styles.growingCard}>
        <LiveReading />
        <LiveChart />
      </Card>
    </MeasuringScreen>
  );
}

function Countdown() {
  const {t} = useTranslation();
  const elapsedMs = useAppSelector(selectPhaseElapsedSeconds) * 1000;
  const duration = formatDuration(LOG_DURATION_MS - elapsedMs);
  return (
    <Card style={styles.countdownCard}>
      <AppText variant="label" color={Colors.textMuted} isCentered>
        {t('wizard.logging.prompt')}
      </AppText>
      <AppText role="timer" variant="countdown" isCentered>
        {duration}
      </AppText>
      <ProgressBar
        progress={elapsedMs / LOG_DURATION_MS}
        label={t('wizard.logging.remaining', {duration})}
        color={Colors.heat}
        height={12}
      />
    </Card>
  );
}

function getLiveStatus(tempC: number | null): keyof typeof LIVE_STATUSES {
  if (tempC === null) {
    return 'noSignal';
  }
  return tempC > THRESHOLD_C ? 'aboveThreshold' : 'atThreshold';
}

function LiveReading() {
  const {t} = useTranslation();
  const tempC = useAppSelector(selectCurrentTempC);
  const status = getLiveStatus(tempC);
  const {icon, color} = LIVE_STATUSES[status];
  return (
    <View style={styles.spreadRow}>
      <LiveTemperature tempC={tempC} />
      <View style={styles.liveStatus}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="bodyStrong" color={color}>
          {t(`wizard.logging.${status}`)}
        </AppText>
      </View>
    </View>
  );
}

function LiveChart() {
  const run = useAppSelector(selectCurrentRun);
  return (
    run && (
      <TemperatureChart
        readingTimesMs={run.readingTimesMs}
        readingTempsC={run.readingTempsC}
        color={Colors.heat}
        style={styles.liveChart}
      />
    )
  );
}
