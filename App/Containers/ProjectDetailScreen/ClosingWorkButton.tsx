import pick from 'lodash/pick';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {CLOSING_WORK_FIELDS} from '../../Models/Completion';
import type {ClosingWork, Project} from '../../Models/Records';
import {useRequest} from '../../Stores/Hooks';
import {ProjectActions} from '../../Stores/Project/Actions';
import {Colors} from '../../Theme';
import {ClosingWorkDialog} from './ClosingWorkDialog';

/** Opens the stored answers of a completed project for correction. */
export function ClosingWorkButton({project}: {project: Project}) {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [correctClosingWork, isSaving] = useRequest(ProjectActions.correctClosingWork);

  async function submitCorrection(closingWork: ClosingWork) {
    const {isOk} = await correctClosingWork({projectId: project.id, closingWork});
    if (isOk) {
      setIsDialogOpen(false);
    }
    return isOk;
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('completion.closingWork')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ClosingWorkDialog
          title={t('completion.closingWork')}
          confirmLabel={t('common.save')}
          initialAnswers={pick(project, CLOSING_WORK_FIELDS)}
          isSaving={isSaving}
          onSubmit={submitCorrection}
          onClose={() => setIsDialogOpen(false)}
        >
          <AppText color={Colors.textMuted}>{t('completion.correctionMessage')}</AppText>
        </ClosingWorkDialog>
      )}
    </>
  );
}
