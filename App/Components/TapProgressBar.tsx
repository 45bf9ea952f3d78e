import {StyleSheet, View} from 'react-native';

import {TAP_STATUSES, type StatusCounts, type TapStatus} from '../Models/TapStatus';
import {Colors, Metrics} from '../Theme';

const SEGMENT_COLORS: Record<TapStatus, string> = {
  passed: Colors.passed,
  failed: Colors.failed,
  skipped: Colors.action,
  pending: Colors.pendingSurface,
};

/** Decorative: the counts stand beside it as text. */
export function TapProgressBar({counts}: {counts: StatusCounts}) {
  return (
    <View aria-hidden style={styles.track}>
      {TAP_STATUSES.filter(status => counts[status] > 0).map(status => (
        <View
          key={status}
          style={[
            styles.segment,
            {flexGrow: counts[status], backgroundColor: SEGMENT_COLORS[status]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: Metrics.pillRadius,
    backgroundColor: Colors.pendingSurface,
    overflow: 'hidden',
  },
  // One failed tap among thousands stays visible.
  segment: {flexBasis: 0, minWidth: 4},
});
