import {createAction} from '@reduxjs/toolkit';

import type {AuthFailure, Credentials, PasswordReset} from '../../Models/Credentials';
import type {Language} from '../../Models/Records';
import type {Session} from '../../Models/Session';
import {createRequest} from '../Request';

/** Null means success. */
type AuthResult = AuthFailure | null;

export const SessionActions = {
  signIn: createRequest<Credentials, AuthResult>('session/signIn'),
  register: createRequest<Credentials, AuthResult>('session/register'),
  requestResetCode: createRequest<{email: string; language: Language}, AuthResult>(
    'session/requestResetCode',
  ),
  resetPassword: createRequest<PasswordReset, AuthResult>('session/resetPassword'),
  signOut: createRequest('session/signOut'),
  deleteAccount: createRequest<{password: string}, AuthResult>('session/deleteAccount'),

  /** The keychain now holds this session, or none. */
  stored: createAction<Session | null>('session/stored'),
  /** Also dispatched when the same user signs in again after `expired`. */
  started: createAction<{userId: string; email: string}>('session/started'),
  /** The server answered 401. */
  expired: createAction('session/expired'),
  /** The server deleted the account; its local data still exists. */
  deletionConfirmed: createAction('session/deletionConfirmed'),
  /** The account and its local data are gone. */
  accountDeleted: createAction<{userId: string}>('session/accountDeleted'),
  /** Every topic that holds a user's data resets on this action. */
  ended: createAction('session/ended'),

  /** The keychain or the database did not open, or a saga threw an uncaught error. */
  failed: createAction('session/failed'),
  restart: createAction('session/restart'),
  renderFailed: createAction<unknown>('session/renderFailed'),
};
