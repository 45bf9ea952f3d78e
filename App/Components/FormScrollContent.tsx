import type {ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {CommonStyles} from '../Theme';

// Leaves room for the field's error text above the keyboard.
const KEYBOARD_OFFSET = 48;

export function FormScrollContent({children}: {children: ReactNode}) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CommonStyles.scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
