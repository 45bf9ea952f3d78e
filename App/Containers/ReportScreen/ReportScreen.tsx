import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {HeaderBar} from '../../Components/HeaderBar';
import {HeaderTabs} from '../../Components/HeaderTabs';
import {Screen} from '../../Components/Screen';
import {useFormatter} from '../../Localization/useFormatter';
import {useAppSelector} from '../../Stores/Hooks';
import {ReportActions} from '../../Stores/Report/Actions';
import {selectReportOverview} from '../../Stores/Report/Selectors';
import type {Navigation, ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {PreviewTab} from './PreviewTab';
import {ReportFooter} from './ReportFooter';
import {SavedReportsTab} from './SavedReportsTab';

type TabKey = 'preview' | 'saved';

export function ReportScreen({route}: ScreenProps<'Report'>) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  return (
    <OpenProjectGate projectId={projectId} title={t('report.title')}>
      <ReportContent projectId={projectId} />
    </OpenProjectGate>
  );
}

function ReportContent({projectId}: {projectId: string}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<Navigation>();
  const reportCount = useAppSelector(selectReportOverview)?.reports.length ?? 0;
  const [tabKey, setTabKey] = useState<TabKey>('preview');
  const [language, setLanguage] = useState(useFormatter().language);

  const openReport = useCallback(() => {
    dispatch(ReportActions.open({projectId, language}));
  }, [dispatch, projectId, language]);

  useEffect(openReport, [openReport]);
  useEffect(() => () => void dispatch(ReportActions.close()), [dispatch]);

  return (
    <Screen
      header={
        <HeaderBar title={t('report.title')} onBack={navigation.goBack}>
          <HeaderTabs<TabKey>
            tabs={[
              {key: 'preview', label: t('report.previewTab')},
              {key: 'saved', label: t('report.savedTab', {reportCount})},
            ]}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
        </HeaderBar>
      }
      footer={<ReportFooter target={{projectId, language}} onSaved={() => setTabKey('saved')} />}
    >
      {tabKey === 'preview' ? (
        <PreviewTab language={language} onSelectLanguage={setLanguage} onRetry={openReport} />
      ) : (
        <SavedReportsTab onRetry={openReport} />
      )}
    </Screen>
  );
}
