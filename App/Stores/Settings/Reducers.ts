import {createReducer} from '@reduxjs/toolkit';

import {SettingsActions} from './Actions';
import {INITIAL_SETTINGS_STATE} from './InitialState';

export const settingsReducer = createReducer(INITIAL_SETTINGS_STATE, builder => {
  builder
    .addCase(SettingsActions.setLanguage, (state, {payload}) => {
      state.language = payload;
    })
    .addCase(SettingsActions.setLastProbe, (state, {payload}) => {
      state.lastProbe = payload;
    });
});
