import {StyleSheet, View} from 'react-native';

import {Metrics, Spacing, ToneColors, type Tone} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {tone: Tone; icon: IconName; text: string};

export function Badge({tone, icon, text}: Props) {
  const {foreground, background} = ToneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="caption" color={foreground} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: Spacing.xs,
    borderRadius: Metrics.pillRadius,
  },
  text: {fontWeight: '500'},
});
