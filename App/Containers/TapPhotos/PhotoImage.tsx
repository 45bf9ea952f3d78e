import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Icon} from '../../Components/Icon';
import {Colors, CommonStyles, Spacing} from '../../Theme';

type Props = {uri: string | null; isFullScreen?: boolean};

/** Fills its parent with the photo, or with the reason why there is none to show. */
export function PhotoImage({uri, isFullScreen = false}: Props) {
  const {t} = useTranslation();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri !== null && uri !== failedUri) {
    return (
      <Image
        testID="photo-image"
        aria-hidden
        source={{uri}}
        resizeMode={isFullScreen ? 'contain' : 'cover'}
        onError={() => setFailedUri(uri)}
        style={CommonStyles.fill}
      />
    );
  }
  const color = isFullScreen ? Colors.onStrong : Colors.pending;
  return (
    <View style={styles.placeholder}>
      <Icon
        name={uri === null ? 'cloud-download-outline' : 'image-broken-variant'}
        size={isFullScreen ? 56 : 24}
        color={color}
      />
      <AppText
        variant={isFullScreen ? 'row' : 'caption'}
        color={color}
        isCentered
        maxFontSizeMultiplier={1.1}
      >
        {t(uri === null ? 'photos.notDownloaded' : 'photos.notReadable')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.xs,
  },
});
