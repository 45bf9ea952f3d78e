import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_PROJECT_LIST_STATE} from './InitialState';

export const projectListReducer = createReducer(INITIAL_PROJECT_LIST_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_PROJECT_LIST_STATE);
});
