import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {CommonStyles} from '../Theme';

export function ScrollContent({children}: {children: ReactNode}) {
  return (
    <ScrollView
      // The default also captures the first tap in a dialog among `children`, to close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CommonStyles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
