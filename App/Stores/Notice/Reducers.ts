import {createReducer} from '@reduxjs/toolkit';

import {NoticeActions} from './Actions';
import {INITIAL_NOTICE_STATE} from './InitialState';

export const noticeReducer = createReducer(INITIAL_NOTICE_STATE, builder => {
  builder.addCase(NoticeActions.show, (_state, {payload}) => ({latest: payload}));
});
