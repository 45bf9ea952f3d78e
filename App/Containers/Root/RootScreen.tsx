import {NavigationContainer, type NavigationContainerRef} from '@react-navigation/native';
import type {Ref} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppMark} from '../../Assets/AppMark';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {selectSessionStatus, selectUserId} from '../../Stores/Session/Selectors';
import {Colors} from '../../Theme';
import {InterruptedRunDialog} from '../RunWizard/InterruptedRunDialog';
import {ErrorBoundary} from './ErrorBoundary';
import {FailureScreen} from './FailureScreen';
import {NoticeBanner} from './NoticeBanner';
import {RootNavigator} from './RootNavigator';
import type {RouteParams} from './Routes';

type Props = {navigationRef: Ref<NavigationContainerRef<RouteParams>>};

export function RootScreen({navigationRef}: Props) {
  const dispatch = useDispatch();
  return (
    <View style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary onError={error => dispatch(SessionActions.renderFailed(error))}>
        <SessionContent navigationRef={navigationRef} />
        <InterruptedRunDialog />
        <NoticeBanner />
      </ErrorBoundary>
    </View>
  );
}

function SessionContent({navigationRef}: Props) {
  const dispatch = useDispatch();
  const status = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectUserId);
  const [signOut] = useRequest(SessionActions.signOut);

  if (status === 'restoring') {
    return (
      <View style={styles.splash}>
        <AppMark size={96} />
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <FailureScreen onRetry={() => dispatch(SessionActions.restart())} onSignInAgain={signOut} />
    );
  }
  return (
    // The key discards the previous user's screens.
    <NavigationContainer key={userId} ref={navigationRef} documentTitle={{enabled: false}}>
      <RootNavigator isSignedIn={status === 'signedIn'} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: Colors.header},
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
