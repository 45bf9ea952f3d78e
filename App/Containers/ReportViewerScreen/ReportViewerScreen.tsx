import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {useAppSelector} from '../../Stores/Hooks';
import {selectSavedReport} from '../../Stores/Report/Selectors';
import {Colors} from '../../Theme';
import {PdfPages} from '../ReportScreen/PdfPages';
import {ReportError} from '../ReportScreen/ReportError';
import {useReportTexts} from '../ReportScreen/useReportTexts';
import {useShareReport} from '../ReportScreen/useShareReport';
import type {ScreenProps} from '../Root/Routes';
import {styles} from './ReportViewerScreenStyle';

/** Opens on top of the Report screen, which keeps the list of reports loaded. */
export function ReportViewerScreen({navigation, route}: ScreenProps<'ReportViewer'>) {
  const {t} = useTranslation();
  const {formatCreatedAt} = useReportTexts();
  const shareReport = useShareReport();
  const report = useAppSelector(state => selectSavedReport(state, route.params.reportId));
  const [position, setPosition] = useState<{pageNumber: number; pageCount: number} | null>(null);
  const [hasViewFailed, setHasViewFailed] = useState(false);

  if (!report?.viewUri) {
    return (
      <Screen header={<HeaderBar title={t('report.title')} onBack={navigation.goBack} />}>
        <ScrollContent>
          {report ? (
            <EmptyState
              icon="cloud-download-outline"
              title={t('report.notDownloaded')}
              message={t('report.viewer.notDownloadedMessage')}
            >
              <Button
                label={t('report.viewer.showSync')}
                onPress={() => navigation.navigate('SyncStatus')}
              />
            </EmptyState>
          ) : (
            <EmptyState icon="file-remove-outline" title={t('report.viewer.unavailable')}>
              <Button label={t('openProject.missingAction')} onPress={navigation.popToTop} />
            </EmptyState>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const time = formatCreatedAt(report);
  return (
    <Screen
      header={
        <HeaderBar title={time} onBack={navigation.goBack}>
          <AppText color={Colors.onHeaderMuted} isCentered style={styles.pagePosition}>
            {position ? t('report.page', position) : t('report.title')}
          </AppText>
        </HeaderBar>
      }
      footer={
        <>
          {report.isOutdated && (
            <Callout tone="warning" icon="history" message={t('report.viewer.outdated')} />
          )}
          <Button
            label={t('report.share')}
            icon="share-variant"
            onPress={() => shareReport(report)}
          />
        </>
      }
    >
      {hasViewFailed ? (
        <ReportError
          title={t('report.viewer.errorTitle')}
          message={t('report.viewer.errorMessage')}
          onRetry={() => setHasViewFailed(false)}
        />
      ) : (
        <PdfPages
          uri={report.viewUri}
          accessibilityLabel={t('report.viewer.label', {time})}
          onPageChange={(pageNumber, pageCount) => setPosition({pageNumber, pageCount})}
          onError={() => setHasViewFailed(true)}
        />
      )}
    </Screen>
  );
}
