import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {CommonStyles} from '../Theme';

export function ScrollContent({children}: {children: ReactNode}) {
  return <ScrollView contentContainerStyle={CommonStyles.scrollContent}>{children}</ScrollView>;
}
