import {randomUUID} from 'node:crypto';

import type {ApiRecord} from '../../App/Services/SyncApi';
import {InMemoryAccount} from './InMemoryAccount';

const MAX_PAGE_RECORD_COUNT = 1000;

export type ApiRequest = {
  method: string;
  /** The path and the query. */
  url: string;
  token?: string;
  /** Parsed JSON, or the content of an uploaded file. */
  body?: unknown;
};

export type ApiResponse = {status: number; body: unknown};

export type Switches = {delayMs: number; isOffline: boolean; forcedStatus: number | null};

type Credentials = {email: string; password: string};

/** The routes for sign-in, sync and media, without HTTP, so that tests can call them directly. */
export class InMemoryApiServer {
  readonly switches: Switches = {delayMs: 0, isOffline: false, forcedStatus: null};
  readonly accountsByEmail = new Map<string, InMemoryAccount>();
  readonly accountsByToken = new Map<string, InMemoryAccount>();

  /** Null means that the request gets no response. */
  async handleRequest(request: ApiRequest): Promise<ApiResponse | null> {
    const {delayMs, isOffline, forcedStatus} = this.switches;
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (isOffline) {
      return null;
    }
    return forcedStatus ? createError(forcedStatus, 'forced status') : this.routeRequest(request);
  }

  private routeRequest({method, url, token = '', body}: ApiRequest): ApiResponse {
    const [path, query] = url.split('?');
    const route = `${method} ${path}`;
    if (route === 'POST /auth/register') {
      return this.register(body as Credentials);
    }
    if (route === 'POST /auth/login') {
      return this.logIn(body as Credentials);
    }
    const account = this.accountsByToken.get(token);
    if (route.startsWith('POST /auth/')) {
      return createError(501, `${route} needs the real server`);
    }
    if (!account) {
      return createError(401, 'token is missing or invalid');
    }
    if (route === 'POST /sync/push') {
      return {status: 200, body: account.pushRecords((body as {records: ApiRecord[]}).records)};
    }
    if (route === 'GET /sync/pull') {
      const parameters = new URLSearchParams(query);
      const sinceMs = new Date(parameters.get('since') ?? 0).getTime();
      const limit = Number(parameters.get('limit') ?? MAX_PAGE_RECORD_COUNT);
      return {status: 200, body: account.pullRecords(sinceMs, limit)};
    }
    if (route === 'POST /media') {
      return {status: 200, body: {remoteKey: account.storeFile(body as Buffer)}};
    }
    const file = account.files.get(route.replace('GET /media/', ''));
    return file ? {status: 200, body: file} : createError(404, `${route} not found`);
  }

  private register({email, password}: Credentials): ApiResponse {
    if (this.accountsByEmail.has(normalizeEmail(email))) {
      return createError(409, 'email is taken');
    }
    this.accountsByEmail.set(normalizeEmail(email), new InMemoryAccount(password));
    return {...this.logIn({email, password}), status: 201};
  }

  private logIn({email, password}: Credentials): ApiResponse {
    const account = this.accountsByEmail.get(normalizeEmail(email));
    if (!account || account.password !== password) {
      return createError(401, 'email or password is wrong');
    }
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return {status: 200, body: {token, userId: account.userId}};
  }
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function createError(status: number, detail: string): ApiResponse {
  return {status, body: {detail}};
}
