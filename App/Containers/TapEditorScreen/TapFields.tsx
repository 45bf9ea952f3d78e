import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormField} from '../../Components/FormField';
import {findNode} from '../../Models/LocationTree';
import type {TapType} from '../../Models/Records';
import {getDefaultLabel} from '../../Models/TapForm';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsArchived, selectLocationTree} from '../../Stores/OpenProject/Selectors';
import {ArchivedCallout} from '../Shared/ArchivedCallout';
import {LocationField} from './LocationField';
import {TypeField} from './TypeField';
import type {TapForm} from './useTapForm';

/** `tapId` is absent for a tap that is not stored yet. */
export function TapFields({form, tapId}: {form: TapForm; tapId?: string}) {
  const {t} = useTranslation();
  const {control, getValues, setValue} = form;
  const tree = useAppSelector(selectLocationTree);
  const isArchived = useAppSelector(selectIsArchived);
  const selectedType = useWatch({control, name: 'type'});

  /** Applies `change`. A label that is still the default follows the new type and location. */
  function changeValues(change: {type: TapType} | {locationId: string}) {
    const previous = getValues();
    const next = {...previous, ...change};
    setValue('type', next.type, {shouldDirty: true});
    setValue('locationId', next.locationId, {shouldDirty: true, shouldValidate: true});
    if (previous.label.trim() === '' || previous.label === getLabelFor(previous)) {
      setValue('label', getLabelFor(next), {shouldDirty: true, shouldValidate: true});
    }
  }

  function getLabelFor({type, locationId}: {type: TapType; locationId: string}) {
    const siblings = findNode(tree, locationId)?.taps.filter(tap => tap.id !== tapId) ?? [];
    return getDefaultLabel(t(`tapType.${type}`), siblings);
  }

  return (
    <>
      {isArchived && <ArchivedCallout />}
      <TypeField
        selectedType={selectedType}
        isReadOnly={isArchived}
        onChange={type => changeValues({type})}
      />
      <FormField
        control={control}
        name="label"
        label={t('tapEditor.label')}
        readOnly={isArchived}
        selectTextOnFocus={tapId === undefined}
        returnKeyType="done"
      />
      <LocationField
        control={control}
        isReadOnly={isArchived}
        onChange={locationId => changeValues({locationId})}
      />
      <FormField
        control={control}
        name="notes"
        label={t('tapEditor.notes')}
        hint={t('tapEditor.notesHint')}
        readOnly={isArchived}
        multiline
      />
    </>
  );
}
