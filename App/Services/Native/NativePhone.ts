import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Linking} from 'react-native';
import {getDeviceName, getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

import type {Phone} from '../Phone';
import {playRunSignal} from './RunSignalPlayer';

export function createNativePhone(): Phone {
  // By default the library polls a Google server on iOS. Sync finds out itself whether the API answers.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    appVersion: getVersion(),
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getDeviceName,
    openAppSettings: () => Linking.openSettings(),
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    playSignal: playRunSignal,

    subscribeToForeground(listener) {
      let wasForeground = true;
      const subscription = AppState.addEventListener('change', appState => {
        // iOS is `inactive` under a permission prompt or the control centre, and the app keeps running.
        const isForeground = appState === 'inactive' ? wasForeground : appState === 'active';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },

    subscribeToNetwork(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // `isConnected` is null while unknown. The library also reports changes of signal strength.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
