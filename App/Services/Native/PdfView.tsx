import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewProps} from '../Views';

const FIT_WIDTH_POLICY = 0;

export function PdfView({uri, accessibilityLabel, onPageChange, onError}: PdfViewProps) {
  return (
    <View style={styles.fill} accessibilityLabel={accessibilityLabel}>
      <Pdf
        style={styles.fill}
        source={{uri}}
        fitPolicy={FIT_WIDTH_POLICY}
        // Loading the first page need not count as a page change.
        onLoadComplete={pageCount => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
