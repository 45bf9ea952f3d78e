import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useDiscardOptions} from '../../Components/ConfirmDialog';
import {useConfirm} from '../../Components/ConfirmProvider';

/**
 * Asks before the user leaves a screen with unsaved input. Call the returned function after a
 * successful save, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const discardOptions = useDiscardOptions();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeavingAllowedRef.current || (await confirm(discardOptions))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
