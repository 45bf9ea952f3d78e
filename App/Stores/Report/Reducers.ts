import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_REPORT_STATE} from './InitialState';

export const reportReducer = createReducer(INITIAL_REPORT_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_REPORT_STATE);
});
