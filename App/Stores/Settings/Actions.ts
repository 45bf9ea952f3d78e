import {createAction} from '@reduxjs/toolkit';

import type {SettingsState} from './InitialState';

export const SettingsActions = {
  setLanguage: createAction<SettingsState['language']>('settings/setLanguage'),
  setLastProbe: createAction<SettingsState['lastProbe']>('settings/setLastProbe'),
};
