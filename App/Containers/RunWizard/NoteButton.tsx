import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {TextPromptDialog} from '../../Components/TextPromptDialog';
import {optionalNoteSchema} from '../../Models/TextSchemas';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {selectCurrentTapNotes} from '../../Stores/Wizard/Selectors';

export function NoteButton() {
  const {t} = useTranslation();
  const [saveNote] = useRequest(WizardActions.saveNote);
  const notes = useAppSelector(selectCurrentTapNotes);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label={t('wizard.result.note')}
        icon="note-edit-outline"
        variant="secondary"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <TextPromptDialog
          title={t('wizard.result.noteTitle')}
          label={t('wizard.result.note')}
          schema={optionalNoteSchema}
          initialText={notes}
          isMultiline
          submitLabel={t('common.save')}
          onSubmit={async text => (await saveNote(text)).isOk}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
