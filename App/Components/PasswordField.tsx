import {useState} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormField} from './FormField';
import {IconButton} from './IconButton';

type Props<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** Shows the minimum length and lets the password manager suggest a password. */
  isNew?: boolean;
  onSubmit?: () => void;
};

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew = false,
  onSubmit,
  ...fieldProps
}: Props<Values, Parsed>) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...fieldProps}
      hint={isNew ? t('credentials.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={() => onSubmit?.()}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'credentials.hidePassword' : 'credentials.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
