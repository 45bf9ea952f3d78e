import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Callout} from '../../Components/Callout';
import {Card} from '../../Components/Card';
import {Spinner} from '../../Components/Spinner';
import {formatLogDuration} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import {AUTO_RETRY_START_C} from '../../Models/AutoRetry';
import type {Run} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {selectCurrentTempC} from '../../Stores/Probe/Selectors';
import {
  selectIsAutoRetryArmed,
  selectSaveStatus,
  selectWasInBackground,
} from '../../Stores/Wizard/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {LiveTemperature} from './LiveTemperature';
import {styles} from './RunWizardStyle';
import {VerdictBanner} from './VerdictBanner';

/** Shows the verdict only once it is saved. */
export function ResultBanner({run}: {run: Run}) {
  const {t} = useTranslation();
  const saveStatus = useAppSelector(selectSaveStatus);
  const isAutoRetryArmed = useAppSelector(selectIsAutoRetryArmed);
  if (saveStatus === 'failed') {
    return (
      <Callout
        tone="negative"
        icon="content-save-alert-outline"
        title={t('wizard.unsaved.title')}
        message={t('wizard.unsaved.message')}
      />
    );
  }
  if (saveStatus === 'saving') {
    return (
      <Card style={CommonStyles.row}>
        <Spinner size="large" />
        <AppText variant="rowStrong">{t('wizard.result.saving')}</AppText>
      </Card>
    );
  }
  return isAutoRetryArmed ? <AutoRetryNotice /> : <Verdict run={run} />;
}

function Verdict({run}: {run: Run}) {
  const {t} = useTranslation();
  const {formatTemperature, formatRunOutcome} = useFormatter();
  const wasInBackground = useAppSelector(selectWasInBackground);
  const status = run.result === 'passed' ? 'passed' : 'failed';

  function getExplanation(): string {
    if (run.failReason === null || run.failReason === 'userStopped') {
      return formatRunOutcome(run);
    }
    const reason =
      run.failReason === 'signalLost' && wasInBackground ? 'background' : run.failReason;
    return t(`wizard.result.${reason}`, {
      temperature: formatTemperature(run.readingTempsC.at(-1) ?? 0),
      duration: formatLogDuration(run),
    });
  }

  return (
    <VerdictBanner status={status} title={t(`tapStatus.${status}`)} message={getExplanation()} />
  );
}

function AutoRetryNotice() {
  const {t} = useTranslation();
  const {formatTemperature} = useFormatter();
  const tempC = useAppSelector(selectCurrentTempC);
  return (
    <>
      <Callout
        tone="warning"
        icon="thermometer-chevron-up"
        title={t('wizard.result.autoRetryTitle')}
        message={t('wizard.result.autoRetry', {temperature: formatTemperature(AUTO_RETRY_START_C)})}
      />
      <Card style={styles.spreadRow}>
        <LiveTemperature tempC={tempC} />
        <Spinner color={Colors.heat} />
      </Card>
    </>
  );
}
