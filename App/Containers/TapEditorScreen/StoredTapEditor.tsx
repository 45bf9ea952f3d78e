import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {IconButton} from '../../Components/IconButton';
import {Screen} from '../../Components/Screen';
import {reopensProject} from '../../Models/ProjectWriteRules';
import {createUpdate, pickChangedFields} from '../../Models/RecordChange';
import type {Tap} from '../../Models/Records';
import {getFormValues, type TapFormValues} from '../../Models/TapForm';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectIsArchived} from '../../Stores/OpenProject/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';
import {useConfirmReopen} from '../Shared/useConfirmReopen';
import {useDiscardGuard} from '../Shared/useDiscardGuard';
import {useStartWizard} from '../Shared/useStartWizard';
import {PhotoSection} from './PhotoSection';
import {StatusCard} from './StatusCard';
import {TapFields} from './TapFields';
import {TapHistory} from './TapHistory';
import {useDeleteTap} from './useDeleteTap';
import {useTapForm} from './useTapForm';

export function StoredTapEditor({tap}: {tap: Tap}) {
  const {id: tapId, projectId} = tap;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmReopen = useConfirmReopen();
  const startWizard = useStartWizard();
  const deleteTap = useDeleteTap(tap);
  const isArchived = useAppSelector(selectIsArchived);
  const [updateTap, isSaving] = useRequest(TapActions.update);
  const form = useTapForm(getFormValues(tap));
  const {isDirty} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  async function saveValues(values: TapFormValues): Promise<boolean> {
    const changedValues = pickChangedFields(values, tap);
    if (isEmpty(changedValues)) {
      return true;
    }
    if (reopensProject(createUpdate('tap', tapId, changedValues)) && !(await confirmReopen())) {
      return false;
    }
    return (await updateTap({projectId, tapId, values: changedValues})).isOk;
  }

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const saveAndClose = form.handleSubmit(async values => {
    if (await saveValues(values)) {
      closeEditor();
    }
  });

  const saveAndStartRun = form.handleSubmit(async values => {
    if (await saveValues(values)) {
      form.reset(values, {keepDirtyValues: false});
      await startWizard({projectId, tapId});
    }
  });

  async function deleteAndClose() {
    if (await deleteTap()) {
      closeEditor();
    }
  }

  return (
    <Screen
      header={
        <HeaderBar
          title={tap.label}
          onBack={navigation.goBack}
          actions={
            !isArchived && (
              <IconButton
                icon="delete-outline"
                label={t('tapEditor.delete')}
                isOnHeader
                onPress={deleteAndClose}
              />
            )
          }
        />
      }
      footer={
        !isArchived && (
          <EqualWidthRow>
            <Button
              label={t('common.save')}
              variant={isDirty ? 'primary' : 'secondary'}
              isBusy={isSaving}
              onPress={saveAndClose}
            />
            <Button
              label={t('tapEditor.startRun')}
              variant={isDirty ? 'secondary' : 'primary'}
              onPress={saveAndStartRun}
            />
          </EqualWidthRow>
        )
      }
    >
      <FormScrollContent>
        <StatusCard tapId={tapId} />
        <TapFields form={form} tapId={tapId} />
        <PhotoSection projectId={projectId} tapId={tapId} />
        <TapHistory tapId={tapId} />
      </FormScrollContent>
    </Screen>
  );
}
