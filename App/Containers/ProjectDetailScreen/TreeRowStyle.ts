import {StyleSheet} from 'react-native';

import {Colors, Metrics, Spacing} from '../../Theme';

export const CHEVRON_SIZE = 22;

export function getIndent(depth: number): number {
  return Spacing.xs + depth * Spacing.md;
}

export const styles = StyleSheet.create({
  // The rows together draw one card.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: Colors.border,
    overflow: 'hidden',
  },
  firstRow: {borderTopLeftRadius: Metrics.cardRadius, borderTopRightRadius: Metrics.cardRadius},
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Metrics.cardRadius,
    borderBottomRightRadius: Metrics.cardRadius,
  },
  target: {
    flex: 1,
    minHeight: Metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: Spacing.sm,
  },
  trailingPadding: {paddingRight: Spacing.md},
  // The count or the badge wraps under a name that leaves it no room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
    rowGap: 2,
    marginLeft: Spacing.sm,
  },
  name: {maxWidth: '100%'},
  failedMark: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderRadius: Metrics.pillRadius,
    backgroundColor: Colors.surface,
  },
});
