import {useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Callout} from '../../Components/Callout';
import {RowCard} from '../../Components/Card';
import {Chip} from '../../Components/Chip';
import {ListRow} from '../../Components/ListRow';
import {LoadingState} from '../../Components/LoadingState';
import type {Language} from '../../Models/Records';
import {hasMissingImages} from '../../Models/ReportOverview';
import {useAppSelector} from '../../Stores/Hooks';
import {selectReportOverview, selectReportPreview} from '../../Stores/Report/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {PdfPages} from './PdfPages';
import {ReportError} from './ReportError';
import {styles} from './ReportScreenStyle';
import {useReportTexts} from './useReportTexts';

const LANGUAGES: Language[] = ['de', 'en'];

type Props = {
  language: Language;
  onSelectLanguage: (language: Language) => void;
  onRetry: () => void;
};

export function PreviewTab({language, onSelectLanguage, onRetry}: Props) {
  const {t} = useTranslation();
  const {describeMissingImages} = useReportTexts();
  const navigation = useNavigation<Navigation>();
  const overview = useAppSelector(selectReportOverview);
  return (
    <>
      <ScrollView style={styles.options} contentContainerStyle={styles.optionsContent}>
        <View style={CommonStyles.row}>
          <View role="radiogroup" aria-label={t('report.language')} style={CommonStyles.row}>
            {LANGUAGES.map(option => (
              <Chip
                key={option}
                label={t(`report.languageName.${option}`)}
                isSelected={option === language}
                onPress={() => onSelectLanguage(option)}
              />
            ))}
          </View>
          <PageCount />
        </View>
        {overview && hasMissingImages(overview.missingImages) && (
          <Callout
            tone="warning"
            icon="image-off-outline"
            message={describeMissingImages(overview.missingImages)}
          />
        )}
        {overview?.isProfileIncomplete && (
          <RowCard>
            <ListRow
              icon="card-account-details-outline"
              title={t('report.profileTitle')}
              onPress={() => navigation.navigate('ProfileEditor')}
            />
          </RowCard>
        )}
      </ScrollView>
      <PreviewPages onRetry={onRetry} />
    </>
  );
}

function PageCount() {
  const {t} = useTranslation();
  const preview = useAppSelector(selectReportPreview);
  if (preview.status !== 'ready') {
    return null;
  }
  const {shownPageCount, pageCount} = preview;
  return (
    <AppText variant="caption" color={Colors.textMuted} style={styles.pageCount}>
      {shownPageCount < pageCount
        ? t('report.preview.partial', {shownPageCount, pageCount})
        : t('report.preview.complete', {count: pageCount})}
    </AppText>
  );
}

function PreviewPages({onRetry}: Pick<Props, 'onRetry'>) {
  const {t} = useTranslation();
  const preview = useAppSelector(selectReportPreview);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (preview.status === 'loading') {
    return <LoadingState message={t('report.preview.loading')} />;
  }
  if (preview.status !== 'ready' || preview.uri === unreadableUri) {
    return (
      <ReportError
        title={t('report.preview.errorTitle')}
        message={t('report.preview.errorMessage')}
        onRetry={() => {
          setUnreadableUri(null);
          onRetry();
        }}
      />
    );
  }
  return (
    <PdfPages
      uri={preview.uri}
      accessibilityLabel={t('report.preview.label')}
      onPageChange={noop}
      onError={() => setUnreadableUri(preview.uri)}
    />
  );
}
