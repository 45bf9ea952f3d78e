import type {ParseKeys} from 'i18next';
import {useState, type ReactNode} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {Colors, CommonStyles, Fonts, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props<Values extends FieldValues, Parsed> = Omit<TextInputProps, 'value' | 'style'> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A control inside the field's right edge. */
  accessory?: ReactNode;
};

/** A text input bound to react-hook-form. The schema's error messages are translation keys. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  accessory,
  ...inputProps
}: Props<Values, Parsed>) {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" color={Colors.textMuted} aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={Colors.textMuted}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error?.message ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={20} color={Colors.failed} />
          <AppText color={Colors.failed} style={CommonStyles.fill}>
            {t(error.message as ParseKeys)}
          </AppText>
        </View>
      ) : hint ? (
        <AppText variant="caption" color={Colors.textMuted}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: Spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: Colors.inputBorder,
    borderRadius: Metrics.controlRadius,
    backgroundColor: Colors.surface,
  },
  readOnly: {backgroundColor: Colors.pendingSurface, borderColor: Colors.border},
  focused: {borderColor: Colors.header, boxShadow: `0 0 0 1px ${Colors.header}`},
  invalid: {borderColor: Colors.failed, boxShadow: `0 0 0 1px ${Colors.failed}`},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Metrics.controlHeight - 2,
    paddingHorizontal: Spacing.md,
    fontSize: Fonts.row.fontSize,
    color: Colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: Spacing.md,
    textAlignVertical: 'top',
  },
  error: {flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.xs},
});
