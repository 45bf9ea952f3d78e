import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Colors, CommonStyles, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
  title: string;
  /** Without it the screen is a top-level one, with a large title at the left. */
  onBack?: () => void;
  backIcon?: 'chevron-left' | 'close';
  actions?: ReactNode;
  /** Rendered under the title, on the header colour. */
  children?: ReactNode;
};

export function HeaderBar({title, onBack, backIcon = 'chevron-left', actions, children}: Props) {
  const {t} = useTranslation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={CommonStyles.cappedWidth}>
        <View style={styles.bar}>
          {onBack && (
            <IconButton
              icon={backIcon}
              label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
              onPress={onBack}
              isOnHeader
            />
          )}
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'heading'}
            color={Colors.onHeader}
            isCentered={Boolean(onBack)}
            numberOfLines={1}
            style={[CommonStyles.fill, !onBack && styles.topLevelTitle]}
          >
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: Colors.header},
  bar: {
    minHeight: Metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Spacing.xs,
  },
  topLevelTitle: {paddingLeft: Spacing.md},
  actions: {minWidth: Metrics.touchTarget, flexDirection: 'row', alignItems: 'center'},
});
