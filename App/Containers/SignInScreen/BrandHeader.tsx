import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {AppMark} from '../../Assets/AppMark';
import {AppText} from '../../Components/AppText';
import {Colors} from '../../Theme';
import {styles} from './SignInScreenStyle';

// In a lower window the tall header would leave too little of the form above the keyboard.
const MIN_TALL_WINDOW_HEIGHT = 780;

export function BrandHeader() {
  const {t} = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.brandHeader}>
      <View style={isTall ? styles.tallBrand : styles.compactBrand}>
        <AppMark size={isTall ? 80 : 56} />
        <View style={styles.brandText}>
          <AppText variant="heading" color={Colors.onHeader} isCentered={isTall}>
            {t('signIn.appName')}
          </AppText>
          <AppText color={Colors.onHeaderMuted} isCentered={isTall} maxFontSizeMultiplier={1.3}>
            {t('signIn.tagline')}
          </AppText>
        </View>
      </View>
    </SafeAreaView>
  );
}
