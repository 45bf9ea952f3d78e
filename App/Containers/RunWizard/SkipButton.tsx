import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {TextPromptDialog} from '../../Components/TextPromptDialog';
import {requiredNoteSchema} from '../../Models/TextSchemas';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {WizardActions} from '../../Stores/Wizard/Actions';
import {selectCanLeaveTap, selectIsCurrentTapPassed} from '../../Stores/Wizard/Selectors';

export function SkipButton() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [skipTap] = useRequest(WizardActions.skipTap);
  const canLeaveTap = useAppSelector(selectCanLeaveTap);
  const isPassed = useAppSelector(selectIsCurrentTapPassed);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog() {
    dispatch(WizardActions.cancelAutoRetry());
    setIsDialogOpen(true);
  }

  return (
    <>
      <Button
        label={t('wizard.skip.action')}
        variant="secondary"
        isDisabled={!canLeaveTap}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <TextPromptDialog
          title={t(isPassed ? 'wizard.skip.passedTitle' : 'wizard.skip.title')}
          message={t(isPassed ? 'wizard.skip.passedMessage' : 'wizard.skip.message')}
          label={t('wizard.skip.reason')}
          schema={requiredNoteSchema}
          isMultiline
          presets={[
            t('wizard.skip.noAccess'),
            t('wizard.skip.defective'),
            t('wizard.skip.coldWaterOnly'),
          ]}
          submitLabel={t(isPassed ? 'wizard.skip.passedConfirm' : 'wizard.skip.action')}
          onSubmit={async note => (await skipTap(note)).isOk}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
