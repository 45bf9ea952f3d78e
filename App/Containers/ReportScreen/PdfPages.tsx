import {View} from 'react-native';

import {useViews} from '../../Components/ViewsContext';
import type {PdfViewProps} from '../../Services/Views';
import {CommonStyles} from '../../Theme';
import {styles} from './ReportScreenStyle';

/** The PDF view on a background that contrasts with the white pages. */
export function PdfPages(props: PdfViewProps) {
  const {PdfView} = useViews();
  return (
    <View style={styles.pages}>
      <View style={styles.pagesContent}>
        <View style={CommonStyles.fill}>
          <PdfView {...props} />
        </View>
      </View>
    </View>
  );
}
