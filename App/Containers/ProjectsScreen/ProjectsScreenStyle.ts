import {StyleSheet} from 'react-native';

import {Colors, CommonStyles, Fonts, Metrics, Spacing} from '../../Theme';

const surface = {
  backgroundColor: Colors.surface,
  borderWidth: 1,
  borderColor: Colors.border,
};

export const styles = StyleSheet.create({
  // A virtualized list does not measure `gap`, so the cards carry a margin.
  list: {...CommonStyles.scrollContent, gap: 0},
  listHeader: {gap: Spacing.md},
  cardFrame: {marginTop: Spacing.md},
  card: {...surface, gap: Spacing.sm, padding: Spacing.lg, borderRadius: Metrics.cardRadius},
  cardTitle: {paddingRight: Metrics.touchTarget - Spacing.md, paddingBottom: Spacing.xs},
  cardMenu: {position: 'absolute', top: Spacing.md, right: Spacing.xs},
  cardFooter: {
    minHeight: Fonts.body.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
  passedCount: {fontWeight: '700'},
});
