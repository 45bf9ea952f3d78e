import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_TAP_STATE} from './InitialState';

export const tapReducer = createReducer(INITIAL_TAP_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_TAP_STATE);
});
