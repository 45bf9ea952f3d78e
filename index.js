// The entry point of release builds. Debug builds start from dev/phone/index.ts.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {createApp} from './App/App';
import {API_URL} from './App/Config/ApiUrl';
import {
  createNativeServices,
  installUnhandledErrorReporting,
  nativeViews,
} from './App/Services/Native';
import {name as appName} from './app.json';

installUnhandledErrorReporting();

const {App} = createApp(createNativeServices(API_URL), nativeViews);
AppRegistry.registerComponent(appName, () => App);
