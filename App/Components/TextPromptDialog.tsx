import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {CommonStyles} from '../Theme';
import {Button} from './Button';
import {Callout} from './Callout';
import {Chip} from './Chip';
import {ConfirmButtons, useDiscardOptions} from './ConfirmDialog';
import {Dialog} from './Dialog';
import {EqualWidthRow} from './EqualWidthRow';
import {FormField} from './FormField';

type Props = {
  title: string;
  message?: string;
  label: string;
  schema: z.ZodType<string, string>;
  initialText?: string;
  isMultiline?: boolean;
  /** Texts that fill the field with one touch. With presets the keyboard stays closed at first. */
  presets?: string[];
  submitLabel: string;
  /** Resolves to whether the text was saved. The dialog then closes, or shows an error. */
  onSubmit: (text: string) => Promise<boolean>;
  onClose: () => void;
};

export function TextPromptDialog({
  title,
  message,
  label,
  schema,
  initialText = '',
  isMultiline = false,
  presets,
  submitLabel,
  onSubmit,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const discardOptions = useDiscardOptions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const {control, handleSubmit, setValue, formState} = useForm({
    resolver: zodResolver(z.object({text: schema})),
    defaultValues: {text: initialText},
  });
  const {isDirty, isSubmitting} = formState;

  const submit = handleSubmit(async ({text}) => {
    if (await onSubmit(text)) {
      onClose();
    } else {
      setHasSaveFailed(true);
    }
  });
  const cancel = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  // Both branches return a `Dialog`, so the native modal stays mounted. The form keeps the text.
  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Dialog
        title={discardOptions.title}
        message={discardOptions.message}
        onDismiss={resumeEditing}
        actions={
          <ConfirmButtons
            {...discardOptions}
            onAnswer={isConfirmed => (isConfirmed ? onClose() : resumeEditing())}
          />
        }
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={cancel}
      actions={
        <EqualWidthRow>
          <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
        </EqualWidthRow>
      }
    >
      {presets && (
        <View style={CommonStyles.wrappingRow}>
          {presets.map(preset => (
            <Chip
              key={preset}
              label={preset}
              onPress={() => setValue('text', preset, {shouldValidate: true})}
            />
          ))}
        </View>
      )}
      <FormField
        control={control}
        name="text"
        label={label}
        multiline={isMultiline}
        autoFocus={!presets}
        selectTextOnFocus={!isMultiline}
        returnKeyType={isMultiline ? undefined : 'done'}
        onSubmitEditing={isMultiline ? undefined : () => submit()}
      />
      {hasSaveFailed && <Callout tone="negative" message={t('errors.saveFailed')} />}
    </Dialog>
  );
}
