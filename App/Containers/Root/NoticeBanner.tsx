import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import DropdownAlert, {type DropdownAlertData} from 'react-native-dropdownalert';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../../Components/Icon';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLatestNotice} from '../../Stores/Notice/Selectors';
import {Colors, CommonStyles, Fonts, Spacing} from '../../Theme';

const ALERT_TYPES = {positive: 'success', negative: 'error', neutral: 'info'};
const DISPLAY_DURATIONS_MS = {positive: 2000, negative: 8000, neutral: 5000};

export function NoticeBanner() {
  const {i18n} = useTranslation();
  const notice = useAppSelector(selectLatestNotice);
  const insets = useSafeAreaInsets();
  const showAlertRef = useRef<(data: DropdownAlertData) => unknown>(null);

  useEffect(() => {
    if (notice) {
      const message = i18n.t(notice.messageKey, {...notice.values});
      AccessibilityInfo.announceForAccessibility(message);
      showAlertRef.current?.({
        type: ALERT_TYPES[notice.tone],
        interval: DISPLAY_DURATIONS_MS[notice.tone],
        message,
      });
    }
  }, [i18n, notice]);

  // The banner covers the header, so a success lets touches through. Other notices close on touch.
  const touchStyle = notice?.tone === 'positive' ? styles.untouchable : styles.touchable;
  return (
    <View testID="notice-layer" style={[StyleSheet.absoluteFill, touchStyle]}>
      <DropdownAlert
        alert={showAlert => {
          showAlertRef.current = showAlert;
        }}
        updateStatusBar={false}
        successColor={Colors.passed}
        errorColor={Colors.failed}
        infoColor={Colors.text}
        messageNumberOfLines={6}
        messageTextStyle={styles.message}
        alertViewStyle={{...styles.alert, paddingTop: insets.top + Spacing.lg}}
        safeViewStyle={styles.content}
        // The message is announced when it appears, and the banner stays mounted off screen.
        animatedViewProps={{'aria-hidden': true}}
        alertTouchableOpacityProps={{focusable: false}}
        renderImage={({type}) => (
          <Icon
            name={type === ALERT_TYPES.positive ? 'check-circle' : 'alert-circle'}
            color={Colors.onStrong}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  touchable: {pointerEvents: 'box-none'},
  untouchable: {pointerEvents: 'none'},
  alert: {padding: Spacing.lg},
  content: {...CommonStyles.cappedWidth, ...CommonStyles.row},
  message: {...Fonts.bodyStrong, color: Colors.onStrong},
});
