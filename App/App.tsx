import {createNavigationContainerRef} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {MenuProvider} from 'react-native-popup-menu';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {persistStore} from 'redux-persist';
import createSagaMiddleware from 'redux-saga';

import {ConfirmProvider} from './Components/ConfirmProvider';
import {ViewsContext} from './Components/ViewsContext';
import {RootScreen} from './Containers/Root/RootScreen';
import type {RouteParams} from './Containers/Root/Routes';
import {i18n} from './Localization';
import {runRootSaga} from './Sagas';
import type {Services} from './Services/Services';
import type {Views} from './Services/Views';
import {createAppStore} from './Stores/CreateStore';
import {Spacing} from './Theme';

const MENU_STYLES = {safeArea: {padding: Spacing.sm}};

export function createApp(services: Services, views: Views) {
  const navigationRef = createNavigationContainerRef<RouteParams>();
  const sagaMiddleware = createSagaMiddleware({
    onError: error => services.crashReporter.recordError('app', error),
  });
  const store = createAppStore(services.settingsStorage, sagaMiddleware);
  persistStore(store, null, () => sagaMiddleware.run(runRootSaga, services));

  function App() {
    return (
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <ViewsContext value={views}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <MenuProvider
                  backHandler
                  SafeAreaComponent={SafeAreaView}
                  customStyles={MENU_STYLES}
                >
                  <ConfirmProvider>
                    <RootScreen navigationRef={navigationRef} />
                  </ConfirmProvider>
                </MenuProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </ViewsContext>
        </I18nextProvider>
      </Provider>
    );
  }

  return {App, store, navigationRef};
}
