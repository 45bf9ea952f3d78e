import {useTranslation} from 'react-i18next';

import {Callout} from '../../Components/Callout';
import {useFormatter} from '../../Localization/useFormatter';
import {countOpenTaps, isCompletionOutdated} from '../../Models/Completion';
import type {Project} from '../../Models/Records';
import {useAppSelector} from '../../Stores/Hooks';
import {selectStatusCounts} from '../../Stores/OpenProject/Selectors';
import {ClosingWorkButton} from './ClosingWorkButton';

export function CompletionCallout({project}: {project: Project}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const counts = useAppSelector(selectStatusCounts);

  if (project.completedAt === null) {
    return null;
  }
  const date = formatDate(project.completedAt);
  if (isCompletionOutdated(project, counts)) {
    return (
      <Callout
        tone="negative"
        title={t('projects.openAgain', {count: countOpenTaps(counts)})}
        message={t('completion.outdated', {date})}
      />
    );
  }
  const action = project.status === 'completed' && <ClosingWorkButton project={project} />;
  return counts.skipped > 0 ? (
    <Callout
      tone="warning"
      title={t('completion.completedOn', {date})}
      message={t('completion.skippedWarning', {count: counts.skipped})}
      action={action}
    />
  ) : (
    <Callout tone="positive" message={t('completion.completedOn', {date})} action={action} />
  );
}
