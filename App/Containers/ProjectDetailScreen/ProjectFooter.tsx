import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../Components/Button';
import type {MenuItem} from '../../Components/OverflowMenu';
import {countOpenTaps} from '../../Models/Completion';
import type {Project} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {CommonStyles} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {useStartWizard} from '../Shared/useStartWizard';
import {styles} from './ProjectDetailScreenStyle';

type Props = {project: Project; completeItem: MenuItem; archiveItem: MenuItem};

/** "Report" beside the project's next step: run, complete, archive or unarchive. */
export function ProjectFooter({project, completeItem, archiveItem}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const startWizard = useStartWizard();
  const counts = useAppSelector(selectStatusCounts);
  const hasOnlyClosedTaps = counts.total > 0 && countOpenTaps(counts) === 0;
  const isFinished =
    project.status === 'archived' || (project.status === 'completed' && hasOnlyClosedTaps);
  const runItem: MenuItem = {
    label: t('projectDetail.startRun'),
    icon: 'play',
    onSelect: () => startWizard({projectId: project.id}),
  };
  const workItem = hasOnlyClosedTaps ? completeItem : runItem;
  const nextStep = isFinished ? archiveItem : workItem;

  return (
    <View style={styles.footer}>
      <Button
        variant={isFinished ? 'secondary' : 'primary'}
        icon={nextStep.icon}
        label={nextStep.label}
        isDisabled={!isFinished && counts.total === 0}
        onPress={nextStep.onSelect}
        style={[CommonStyles.fill, styles.nextStepButton]}
      />
      <Button
        variant={isFinished ? 'primary' : 'secondary'}
        label={t('projectDetail.report')}
        onPress={() => navigation.navigate('Report', {projectId: project.id})}
        style={isFinished && styles.wideReportButton}
      />
    </View>
  );
}
