import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {RowCard} from '../../Components/Card';
import {EmptyState} from '../../Components/EmptyState';
import {Icon} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';
import {LoadingState} from '../../Components/LoadingState';
import {ScrollContent} from '../../Components/ScrollContent';
import type {SavedReport} from '../../Models/ReportOverview';
import {useAppSelector} from '../../Stores/Hooks';
import {selectHasReportLoadFailed, selectReportOverview} from '../../Stores/Report/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {ReportError} from './ReportError';
import {styles} from './ReportScreenStyle';
import {useReportTexts} from './useReportTexts';
import {useShareReport} from './useShareReport';

export function SavedReportsTab({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const overview = useAppSelector(selectReportOverview);
  const hasLoadFailed = useAppSelector(selectHasReportLoadFailed);

  if (hasLoadFailed) {
    return (
      <ReportError
        title={t('report.saved.errorTitle')}
        message={t('openProject.errorMessage')}
        onRetry={onRetry}
      />
    );
  }
  if (!overview) {
    return <LoadingState />;
  }
  return (
    <ScrollContent>
      {overview.reports.length === 0 ? (
        <EmptyState
          icon="file-document-multiple-outline"
          title={t('report.saved.emptyTitle')}
          message={t('report.saved.emptyMessage')}
        />
      ) : (
        <RowCard>
          {overview.reports.map(report => (
            <SavedReportRow key={report.id} report={report} />
          ))}
        </RowCard>
      )}
    </ScrollContent>
  );
}

function SavedReportRow({report}: {report: SavedReport}) {
  const {t} = useTranslation();
  const {formatCreatedAt} = useReportTexts();
  const navigation = useNavigation<Navigation>();
  const shareReport = useShareReport();

  const {id: reportId, projectId, language, tapCount, passedCount, isOutdated, fileUri} = report;
  const time = formatCreatedAt(report);
  const counts = t('report.counts', {count: tapCount, passedCount});
  const languageName = t(`report.languageName.${language}`);
  const state = isOutdated ? t('report.outdated') : t('report.current');

  return (
    <View style={styles.reportRow}>
      <Pressable
        role="button"
        aria-label={`${time}, ${counts}, ${languageName}, ${state}`}
        onPress={() => navigation.navigate('ReportViewer', {projectId, reportId})}
        style={({pressed}) => [styles.reportLink, pressed && CommonStyles.pressed]}
      >
        <Icon name="file-pdf-box" size={32} />
        <View style={CommonStyles.fill}>
          <AppText variant="rowStrong">{time}</AppText>
          <AppText color={Colors.textMuted}>{`${counts} · ${language.toUpperCase()}`}</AppText>
          <View style={styles.badges}>
            {isOutdated ? (
              <Badge tone="warning" icon="history" text={state} />
            ) : (
              <Badge tone="neutral" icon="check" text={state} />
            )}
            {!fileUri && (
              <Badge tone="neutral" icon="cloud-download" text={t('report.notDownloaded')} />
            )}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="share-variant"
        label={t('report.shareReport', {time})}
        isDisabled={!fileUri}
        onPress={() => shareReport(report)}
      />
    </View>
  );
}
