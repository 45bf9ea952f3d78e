import {useTranslation} from 'react-i18next';

import {TextPromptDialog} from '../../Components/TextPromptDialog';
import type {Project} from '../../Models/Records';
import {requiredNameSchema} from '../../Models/TextSchemas';
import {useRequest} from '../../Stores/Hooks';
import {ProjectActions} from '../../Stores/Project/Actions';

type Props = {project: Project; onRepeated: (newProjectId: string) => void; onClose: () => void};

export function RepeatProjectDialog({project, onRepeated, onClose}: Props) {
  const {t} = useTranslation();
  const [repeatProject] = useRequest(ProjectActions.repeat);

  async function submitName(name: string) {
    const outcome = await repeatProject({projectId: project.id, name});
    if (outcome.isOk) {
      onRepeated(outcome.value);
    }
    return outcome.isOk;
  }

  return (
    <TextPromptDialog
      title={t('projectActions.repeat')}
      message={t('projectActions.repeatMessage')}
      label={t('projectEditor.name')}
      schema={requiredNameSchema}
      initialText={project.name}
      submitLabel={t('projects.create')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
