import {NavigationContainer, type NavigationContainerRef} from '@react-navigation/native';
import type {Ref} from 'react';
import {StatusBar, View} from 'react-native';

import {useAppSelector} from '../../Stores/Hooks';
import {selectSessionStatus} from '../../Stores/Session/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {InterruptedRunDialog} from '../RunWizard/InterruptedRunDialog';
import {NoticeBanner} from './NoticeBanner';
import {RootNavigator} from './RootNavigator';
import type {RouteParams} from './Routes';

type Props = {navigationRef: Ref<NavigationContainerRef<RouteParams>>};

export function RootScreen({navigationRef}: Props) {
  const status = useAppSelector(selectSessionStatus);
  return (
    <View style={[CommonStyles.fill, {backgroundColor: Colors.header}]}>
      <StatusBar barStyle="light-content" />
      {status !== 'restoring' && (
        <NavigationContainer ref={navigationRef} documentTitle={{enabled: false}}>
          <RootNavigator isSignedIn={status === 'signedIn'} />
        </NavigationContainer>
      )}
      <InterruptedRunDialog />
      <NoticeBanner />
    </View>
  );
}
