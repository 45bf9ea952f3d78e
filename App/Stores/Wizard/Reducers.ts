import {createReducer} from '@reduxjs/toolkit';

import {SessionActions} from '../Session/Actions';
import {INITIAL_WIZARD_STATE} from './InitialState';

export const wizardReducer = createReducer(INITIAL_WIZARD_STATE, builder => {
  builder.addCase(SessionActions.ended, () => INITIAL_WIZARD_STATE);
});
