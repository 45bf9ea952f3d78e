import {createAction} from '@reduxjs/toolkit';

import type {SyncFailure} from '../../Models/SyncRecords';
import type {SyncError, SyncStatus} from '../../Models/SyncStatus';
import {createRequest} from '../Request';

export const SyncActions = {
  /** "Sync now". It also retries every failed item. */
  syncNow: createAction('sync/syncNow'),
  /** Takes the item's record key. */
  retryItem: createAction<string>('sync/retryItem'),
  restoreTap: createRequest<{tapId: string}>('sync/restoreTap'),
  discardRuns: createRequest<{tapId: string}>('sync/discardRuns'),

  /** There are local changes to send. */
  pushRequested: createAction('sync/pushRequested'),
  /** The server may have changes to fetch. */
  pullRequested: createAction('sync/pullRequested'),
  attemptStarted: createAction('sync/attemptStarted'),
  /** A batch or a page is done. `changedCount` counts the records that the server changed here. */
  progressed: createAction<{changedCount: number}>('sync/progressed'),
  attemptSucceeded: createAction('sync/attemptSucceeded'),
  attemptFailed: createAction<SyncError>('sync/attemptFailed'),
  fileDownloaded: createAction('sync/fileDownloaded'),
  itemsFailed: createAction<{userId: string; failures: SyncFailure[]}>('sync/itemsFailed'),
  failuresCleared: createAction<{userId: string; keys: string[]}>('sync/failuresCleared'),
  statusLoaded: createAction<SyncStatus>('sync/statusLoaded'),
};
