import type {ReactNode, Ref} from 'react';
import {ScrollView} from 'react-native';

import {CommonStyles} from '../Theme';

type Props = {children: ReactNode; ref?: Ref<ScrollView>; onLayout?: () => void};

export function ScrollContent({children, ref, onLayout}: Props) {
  return (
    <ScrollView
      ref={ref}
      onLayout={onLayout}
      // The default also captures the first tap in a dialog among `children`, to close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CommonStyles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
