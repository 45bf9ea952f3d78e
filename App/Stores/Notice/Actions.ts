import {createAction} from '@reduxjs/toolkit';

import type {Notice} from './InitialState';

export const NoticeActions = {
  show: createAction<Notice>('notice/show'),
};
