import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_PROFILE_STATE} from './InitialState';

export const profileReducer = createReducer(INITIAL_PROFILE_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_PROFILE_STATE);
});
