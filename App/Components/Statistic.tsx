import {View} from 'react-native';

import {Colors, CommonStyles, type FontVariant} from '../Theme';
import {AppText} from './AppText';

type Props = {label: string; value: string; unit?: string; variant?: FontVariant; color?: string};

/** A label over a value. It shares a row equally with its siblings. */
export function Statistic({label, value, unit, variant = 'value', color}: Props) {
  return (
    <View accessible style={CommonStyles.fill}>
      <AppText variant="label" color={Colors.textMuted} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} testID={`statistic-${label}`}>
        {value}
        {unit ? (
          <AppText color={Colors.textMuted} style={UNIT_STYLE} maxFontSizeMultiplier={1.3}>
            {`\u00A0${unit}`}
          </AppText>
        ) : null}
      </AppText>
    </View>
  );
}

const UNIT_STYLE = {fontWeight: '400', lineHeight: undefined} as const;
