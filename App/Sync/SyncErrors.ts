import type {SyncError} from '../Models/SyncStatus';
import {ApiError} from '../Services/ApiClient';
import {InvalidResponseError} from '../Services/SyncApi';

const TEMPORARY_CLIENT_STATUSES = [408, 429];

/** Carries the server's `errorCode` and no user data. */
export class RecordRejectedError extends Error {
  override readonly name = 'RecordRejectedError';

  constructor(readonly code: string | undefined) {
    super(`server rejected a record with errorCode ${code}`);
  }
}

export function classifyError(error: unknown): SyncError {
  if (error instanceof InvalidResponseError || error instanceof RecordRejectedError) {
    return 'unavailable';
  }
  if (!(error instanceof ApiError)) {
    return 'internal';
  }
  const {status} = error;
  if (status === null) {
    return 'noResponse';
  }
  if (status === 401) {
    return 'unauthorized';
  }
  const isRefusal = status >= 400 && status < 500 && !TEMPORARY_CLIENT_STATUSES.includes(status);
  return isRefusal ? 'refused' : 'unavailable';
}
