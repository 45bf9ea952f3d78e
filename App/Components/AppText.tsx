import {StyleSheet, Text, type TextProps} from 'react-native';

import {Colors, Fonts, type FontVariant} from '../Theme';

type Props = TextProps & {variant?: FontVariant; color?: string; isCentered?: boolean};

// Large type already fills the width of a small phone, so it grows less with the system setting.
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= Fonts.valueLarge.fontSize) {
    return 1.1;
  }
  return fontSize >= Fonts.title.fontSize ? 1.4 : 2;
}

export function AppText({
  variant = 'body',
  color = Colors.text,
  isCentered,
  style,
  ...props
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(Fonts[variant].fontSize)}
      style={[styles[variant], {color}, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({...Fonts, centered: {textAlign: 'center'}});
