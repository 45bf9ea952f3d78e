import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {ProgressBar} from '../../Components/ProgressBar';
import {getReportToShare} from '../../Models/ReportOverview';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsArchived} from '../../Stores/OpenProject/Selectors';
import type {ReportGeneration, ReportTarget} from '../../Stores/Report/InitialState';
import {selectReportGeneration, selectReportOverview} from '../../Stores/Report/Selectors';
import {selectIsPullIncomplete} from '../../Stores/Sync/Selectors';
import {Colors} from '../../Theme';
import {styles} from './ReportScreenStyle';
import {useGenerateReport} from './useGenerateReport';
import {useShareReport} from './useShareReport';

type Props = {target: ReportTarget; onSaved: () => void};

export function ReportFooter({target, onSaved}: Props) {
  const {t} = useTranslation();
  const isArchived = useAppSelector(selectIsArchived);
  const isPullIncomplete = useAppSelector(selectIsPullIncomplete);
  const generation = useAppSelector(state => selectReportGeneration(state, target.projectId));
  const reports = useAppSelector(selectReportOverview)?.reports ?? [];
  const generateReport = useGenerateReport(target, onSaved);
  const shareReport = useShareReport();

  const report = getReportToShare(reports, target.language);
  const hasFailed = generation?.step === 'failed';
  const isGenerating = generation !== undefined && !hasFailed;
  const isUpToDate = report?.language === target.language && !report.isOutdated;
  const isSharePrimary = isArchived || (isUpToDate && !generation);

  function renderStatus() {
    if (isArchived) {
      return <Callout tone="neutral" icon="archive-outline" message={t('report.archived')} />;
    }
    if (isPullIncomplete && !isGenerating) {
      return <Callout tone="neutral" icon="cloud-sync" message={t('report.pullIncomplete')} />;
    }
    return generation && <GenerationStatus generation={generation} />;
  }

  return (
    <>
      {renderStatus()}
      <View style={styles.buttons}>
        {!isArchived && (
          <Button
            label={hasFailed ? t('common.tryAgain') : t('report.generate')}
            icon={hasFailed ? 'refresh' : 'file-document-outline'}
            variant={isSharePrimary ? 'secondary' : 'primary'}
            isDisabled={isPullIncomplete}
            isBusy={isGenerating}
            onPress={generateReport}
            style={styles.generateButton}
          />
        )}
        <Button
          label={t('report.share')}
          icon="share-variant"
          variant={isSharePrimary ? 'primary' : 'secondary'}
          isDisabled={!report?.fileUri || isGenerating}
          onPress={() => report && shareReport(report)}
          style={styles.shareButton}
        />
      </View>
    </>
  );
}

function GenerationStatus({generation}: {generation: ReportGeneration}) {
  const {t} = useTranslation();
  if (generation.step === 'failed') {
    return <Callout tone="negative" message={t('report.generateFailed')} />;
  }
  // The printer reports no progress of its own.
  const [label, progress] =
    generation.step === 'collecting'
      ? [t('report.collecting'), generation.progress]
      : [t('report.printing', {count: generation.pageCount}), undefined];
  return (
    <View style={styles.progress}>
      <AppText color={Colors.textMuted} aria-live="polite">
        {label}
      </AppText>
      <ProgressBar key={generation.step} label={label} progress={progress} />
    </View>
  );
}
