import {combineReducers, configureStore, Tuple, type Middleware} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';

import {noticeReducer} from './Notice/Reducers';
import {openProjectReducer} from './OpenProject/Reducers';
import {phoneReducer} from './Phone/Reducers';
import {probeReducer} from './Probe/Reducers';
import {profileReducer} from './Profile/Reducers';
import {projectListReducer} from './ProjectList/Reducers';
import {reportReducer} from './Report/Reducers';
import {sessionReducer} from './Session/Reducers';
import {settingsReducer} from './Settings/Reducers';
import {syncReducer} from './Sync/Reducers';
import {tapReducer} from './Tap/Reducers';
import {wizardReducer} from './Wizard/Reducers';

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(storage: Storage, sagaMiddleware: Middleware) {
  // After its default 5 s timeout, redux-persist would overwrite the stored state with defaults.
  const persistence = {storage, timeout: 0};
  return configureStore({
    reducer: combineReducers({
      notice: noticeReducer,
      openProject: openProjectReducer,
      phone: phoneReducer,
      probe: probeReducer,
      profile: profileReducer,
      projectList: projectListReducer,
      report: reportReducer,
      session: sessionReducer,
      settings: persistReducer({...persistence, key: 'settings'}, settingsReducer),
      sync: persistReducer(
        {...persistence, key: 'sync', whitelist: ['failuresByUserId']},
        syncReducer,
      ),
      tap: tapReducer,
      wizard: wizardReducer,
    }),
    middleware: () => new Tuple(sagaMiddleware),
    devTools: false,
  });
}
