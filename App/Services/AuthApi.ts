import type {AuthFailure, Credentials, PasswordReset} from '../Models/Credentials';
import type {Language} from '../Models/Records';
import type {Session} from '../Models/Session';
import {ApiError, createAuthorizationHeader, type ApiClient} from './ApiClient';
import type {components} from './ApiSchema';

type Schemas = components['schemas'];

const FAILURE_BY_STATUS: Record<number, AuthFailure> = {
  400: 'wrongCode',
  401: 'wrongCredentials',
  403: 'wrongPassword',
  409: 'emailTaken',
  // The forms enforce every limit, but the server's check of an address is stricter than theirs.
  422: 'invalidEmail',
  429: 'tooManyAttempts',
};

export function getAuthFailure({status}: ApiError): AuthFailure {
  return status === null ? 'noConnection' : (FAILURE_BY_STATUS[status] ?? 'serverError');
}

export function registerAccount(client: ApiClient, credentials: Credentials): Promise<Session> {
  return requestSession(client, '/auth/register', credentials satisfies Schemas['RegisterRequest']);
}

export function logIn(client: ApiClient, credentials: Credentials): Promise<Session> {
  return requestSession(client, '/auth/login', credentials satisfies Schemas['LoginRequest']);
}

export async function requestResetCode(client: ApiClient, email: string, language: Language) {
  const body: Schemas['PasswordResetRequest'] = {email, language};
  await client.post('/auth/password-reset/request', body);
}

export function confirmPasswordReset(client: ApiClient, reset: PasswordReset): Promise<Session> {
  const body: Schemas['PasswordResetConfirmRequest'] = reset;
  return requestSession(client, '/auth/password-reset/confirm', body);
}

export async function deleteAccount(client: ApiClient, token: string, password: string) {
  const body: Schemas['DeleteAccountRequest'] = {password};
  await client.post('/auth/delete-account', body, {headers: createAuthorizationHeader(token)});
}

async function requestSession(client: ApiClient, url: string, body: Credentials): Promise<Session> {
  const {data, status} = await client.post<Partial<Schemas['SessionResponse']> | null>(url, body);
  // The login page of a guest Wi-Fi answers any request with 200.
  if (!data?.token || !data.userId) {
    throw new ApiError(status);
  }
  return {token: data.token, userId: data.userId, email: body.email};
}
