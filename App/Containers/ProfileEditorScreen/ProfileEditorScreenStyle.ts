import {StyleSheet} from 'react-native';

import {Spacing} from '../../Theme';

const LOGO_HEIGHT = 96;

export const styles = StyleSheet.create({
  field: {gap: Spacing.xs},
  logo: {width: '100%', height: LOGO_HEIGHT},
  logoPlaceholder: {
    minHeight: LOGO_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
  },
});
