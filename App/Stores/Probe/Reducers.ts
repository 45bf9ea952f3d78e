import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_PROBE_STATE} from './InitialState';

export const probeReducer = createReducer(INITIAL_PROBE_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_PROBE_STATE);
});
