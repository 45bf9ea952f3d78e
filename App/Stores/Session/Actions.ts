import {createAction} from '@reduxjs/toolkit';

export const SessionActions = {
  started: createAction<{userId: string; email: string}>('session/started'),
  /** The server answered 401. */
  expired: createAction('session/expired'),
  /** The account and its local data are gone. */
  accountDeleted: createAction<{userId: string}>('session/accountDeleted'),
  /** Every topic that holds a user's data resets on this action. */
  ended: createAction('session/ended'),
};
