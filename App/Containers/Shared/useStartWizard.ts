import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Navigation, RouteParams} from '../Root/Routes';
import {useConfirmReopen} from './useConfirmReopen';

export function useStartWizard(): (start: RouteParams['RunWizard']) => Promise<void> {
  const navigation = useNavigation<Navigation>();
  const confirmReopen = useConfirmReopen();
  return useCallback(
    async start => {
      if (await confirmReopen()) {
        navigation.navigate('RunWizard', start);
      }
    },
    [confirmReopen, navigation],
  );
}
