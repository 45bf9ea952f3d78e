import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {findNode} from '../../Models/LocationTree';
import {getDefaultLabel, type TapFormValues} from '../../Models/TapForm';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectIsArchived, selectLocationTree} from '../../Stores/OpenProject/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';
import type {ScreenProps} from '../Root/Routes';
import {useConfirmReopen} from '../Shared/useConfirmReopen';
import {useDiscardGuard} from '../Shared/useDiscardGuard';
import {TapFields} from './TapFields';
import {useTapForm} from './useTapForm';

export function NewTapEditor({projectId, locationId}: {projectId: string; locationId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'TapEditor'>['navigation']>();
  const confirmReopen = useConfirmReopen();
  const tree = useAppSelector(selectLocationTree);
  const isArchived = useAppSelector(selectIsArchived);
  const [createTap, isSaving] = useRequest(TapActions.create);
  const [initialValues] = useState<TapFormValues>(() => ({
    label: getDefaultLabel(t('tapType.washbasin'), findNode(tree, locationId)?.taps ?? []),
    type: 'washbasin',
    locationId,
    notes: '',
  }));
  const form = useTapForm(initialValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function createSubmitHandler(onCreated: (tapId: string) => void) {
    return form.handleSubmit(async values => {
      const outcome = (await confirmReopen()) ? await createTap({projectId, values}) : null;
      if (outcome?.isOk) {
        allowLeaving();
        onCreated(outcome.value);
      }
    });
  }

  const saveAndClose = createSubmitHandler(() => navigation.goBack());
  const saveAndOpenCamera = createSubmitHandler(tapId => {
    navigation.replaceParams({projectId, tapId});
    navigation.navigate('Camera', {projectId, tapId});
  });

  return (
    <Screen
      header={<HeaderBar title={t('tapEditor.newTitle')} onBack={navigation.goBack} />}
      footer={
        !isArchived && <Button label={t('common.save')} isBusy={isSaving} onPress={saveAndClose} />
      }
    >
      <FormScrollContent>
        <TapFields form={form} />
        {!isArchived && (
          <Button
            label={t('tapEditor.saveAndAddPhoto')}
            variant="secondary"
            icon="camera-outline"
            onPress={saveAndOpenCamera}
          />
        )}
      </FormScrollContent>
    </Screen>
  );
}
