import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Colors, Metrics, Spacing} from '../Theme';
import {AppText} from './AppText';

type Props = {
  title: string;
  message?: string;
  /** Android's back button calls it. */
  onDismiss: () => void;
  /** The buttons, stacked under the scrolling content. */
  actions: ReactNode;
  children?: ReactNode;
};

/**
 * Open while mounted. Mount one at a time and change its props for a follow-up question: iOS
 * presents one modal per parent, and unmounting nested modals can leave the outer one blocking touches.
 */
export function Dialog({title, message, onDismiss, actions, children}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropColor={Colors.backdrop}
      backdropOpacity={0.6}
      customBackdrop={<View style={styles.backdrop} />}
      statusBarTranslucent
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          testID="dialog"
          style={[
            styles.dialog,
            {marginTop: insets.top + Spacing.lg, marginBottom: insets.bottom + Spacing.lg},
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText variant="row" color={Colors.textMuted}>
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: Colors.backdrop},
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: Metrics.maxDialogWidth,
    flexShrink: 1,
    borderRadius: Metrics.cardRadius,
    backgroundColor: Colors.surface,
  },
  content: {gap: Spacing.md, padding: 20, paddingBottom: Spacing.sm},
  actions: {gap: Spacing.sm, padding: 20, paddingTop: Spacing.md},
});
