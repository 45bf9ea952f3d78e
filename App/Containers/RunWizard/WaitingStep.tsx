import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Card} from '../../Components/Card';
import {Statistic} from '../../Components/Statistic';
import {formatDuration} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import {HEATING_TIMEOUT_MS} from '../../Models/RunStateMachine';
import {THRESHOLD_C} from '../../Models/Temperature';
import {useAppSelector} from '../../Stores/Hooks';
import {selectPhaseElapsedSeconds} from '../../Stores/Wizard/Selectors';
import {Colors} from '../../Theme';
import {MeasuringScreen} from './MeasuringScreen';
import {styles} from './RunWizardStyle';
import {TemperatureGauge} from './TemperatureGauge';
import type {StepProps} from './WizardHeader';

export function WaitingStep({currentTap}: StepProps) {
  const {t} = useTranslation();
  const {formatTemperature} = useFormatter();
  return (
    <MeasuringScreen currentTap={currentTap} step="waiting">
      <Card style={styles.growingCard}>
        <View>
          <AppText role="heading" variant="heading" isCentered>
            {t('wizard.waiting.prompt')}
          </AppText>
          <AppText color={Colors.textMuted} isCentered>
            {t('wizard.waiting.hint', {temperature: formatTemperature(THRESHOLD_C)})}
          </AppText>
        </View>
        <TemperatureGauge />
      </Card>
      <View style={styles.tiles}>
        <Card style={styles.tile}>
          <HeatingTime />
        </Card>
        <Card style={styles.tile}>
          <Statistic label={t('wizard.waiting.limit')} value={formatDuration(HEATING_TIMEOUT_MS)} />
        </Card>
      </View>
    </MeasuringScreen>
  );
}

function HeatingTime() {
  const {t} = useTranslation();
  const elapsedSeconds = useAppSelector(selectPhaseElapsedSeconds);
  return (
    <Statistic label={t('wizard.waiting.elapsed')} value={formatDuration(elapsedSeconds * 1000)} />
  );
}
