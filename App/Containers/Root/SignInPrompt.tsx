import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {useAppSelector} from '../../Stores/Hooks';
import {selectIsWizardOpen} from '../../Stores/Wizard/Selectors';
import type {Navigation, RouteParams} from './Routes';

// On any other screen the user is typing, measuring or taking a photo, so the prompt waits.
const INTERRUPTIBLE_ROUTES: (keyof RouteParams)[] = [
  'Projects',
  'ProjectDetail',
  'Settings',
  'SyncStatus',
];

/** Mounted while the session is expired. Opens Sign-in once, on top of the current screen. */
export function SignInPrompt({routeName}: {routeName?: keyof RouteParams}) {
  const navigation = useNavigation<Navigation>();
  const isWizardOpen = useAppSelector(selectIsWizardOpen);
  const hasPromptedRef = useRef(false);
  const canPrompt = !isWizardOpen && INTERRUPTIBLE_ROUTES.some(name => name === routeName);

  useEffect(() => {
    if (canPrompt && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      navigation.navigate('SignIn');
    }
  }, [canPrompt, navigation]);

  return null;
}
