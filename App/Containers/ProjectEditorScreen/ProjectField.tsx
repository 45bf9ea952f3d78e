import type {FieldPath, UseFormReturn} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import {FormField} from '../../Components/FormField';
import type {ProjectDraft} from '../../Models/ProjectDraft';

export type ProjectFormProps = {form: UseFormReturn<ProjectDraft>; isReadOnly: boolean};

type Props = ProjectFormProps &
  Omit<TextInputProps, 'value' | 'style'> & {
    name: FieldPath<ProjectDraft>;
    /** The field that the return key focuses. */
    nextName?: FieldPath<ProjectDraft>;
    label: string;
  };

export function ProjectField({form, isReadOnly, nextName, ...fieldProps}: Props) {
  return (
    <FormField
      control={form.control}
      readOnly={isReadOnly}
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...fieldProps}
    />
  );
}
