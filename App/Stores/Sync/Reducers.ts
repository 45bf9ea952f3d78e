import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_SYNC_STATE} from './InitialState';

export const syncReducer = createReducer(INITIAL_SYNC_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_SYNC_STATE);
});
