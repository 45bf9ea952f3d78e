import isEqual from 'lodash/isEqual';

import {saveServerRecords} from '../Database/PullRepository';
import {correctClock, loadPushableRecords, markSent, markSynced} from '../Database/PushRepository';
import {
  createFailure,
  type FailuresByKey,
  type SyncedRecord,
  type SyncFailure,
} from '../Models/SyncRecords';
import type {ApiError} from '../Services/ApiClient';
import {pushRecords, type PushResult} from '../Services/SyncApi';
import {measureClockOffset} from './ClockOffset';
import type {SyncContext} from './SyncContext';
import {classifyError, RecordRejectedError} from './SyncErrors';
import {decodeRecords, encodeRecord} from './WireFormat';

const MAX_BATCH_RECORD_COUNT = 250;

export type BatchOutcome = {
  /** The number of local records that a newer version from the server replaced. */
  changedCount: number;
  failures: SyncFailure[];
};

/** At least one record if any can be pushed, however large it is. */
export async function loadNextBatch(
  {database}: SyncContext,
  failuresByKey: FailuresByKey,
  maxBytes: number,
): Promise<SyncedRecord[]> {
  const batch: SyncedRecord[] = [];
  let byteCount = 0;
  for (const record of await loadPushableRecords(database, failuresByKey, MAX_BATCH_RECORD_COUNT)) {
    byteCount += JSON.stringify(record).length;
    if (byteCount > maxBytes && batch.length > 0) {
      break;
    }
    batch.push(record);
  }
  return batch;
}

/**
 * Reads the server's time with an empty push, and restamps what a wrong clock has dated. Waiting
 * for `clockSkew` instead would let a pass through while the failure after it is rejected.
 */
export async function synchronizeClock(context: SyncContext): Promise<void> {
  const {database, services} = context;
  try {
    const {serverTimeMs, clockOffsetMs} = await measureClockOffset(database.clock, () =>
      pushRecords(services.apiClient, context.session.token, []),
    );
    await correctClock(database, serverTimeMs, clockOffsetMs);
  } catch (error) {
    // The batches meet the same refusal, and mark their records.
    if (classifyError(error) !== 'refused') {
      throw error;
    }
  }
}

/** @throws RecordRejectedError on `clockSkew`: the next attempt restamps the record. */
export async function pushBatch(
  context: SyncContext,
  batch: SyncedRecord[],
): Promise<BatchOutcome> {
  await markSent(context.database, batch);
  const results = await sendBatch(context, batch);
  const accepted: SyncedRecord[] = [];
  const newerRecords: SyncedRecord[] = [];
  const failures: SyncFailure[] = [];
  results.forEach((result, index) => {
    const record = batch[index] as SyncedRecord;
    const [stored] = decodeRecords(result.record ? [result.record] : []);
    if (result.errorCode === 'clockSkew') {
      throw new RecordRejectedError(result.errorCode);
    }
    // A record whose first response was lost comes back as stale, but unchanged.
    if (result.status === 'applied' || isEqual(stored, record)) {
      accepted.push(record);
    } else if (stored) {
      newerRecords.push(stored);
    } else {
      failures.push(createFailure(record, 'recordRejected', result.message));
    }
  });
  const rejection = results.find(result => result.status === 'rejected');
  if (rejection) {
    const error = new RecordRejectedError(rejection.errorCode);
    context.services.crashReporter.recordError('sync', error);
  }
  await markSynced(context.database, accepted);
  return {changedCount: await saveServerRecords(context.database, newerRecords), failures};
}

/** Halves a batch that is refused as a whole, until the refused records stand alone. */
async function sendBatch(context: SyncContext, batch: SyncedRecord[]): Promise<PushResult[]> {
  try {
    const {apiClient} = context.services;
    return (await pushRecords(apiClient, context.session.token, batch.map(encodeRecord))).results;
  } catch (error) {
    if (classifyError(error) !== 'refused') {
      throw error;
    }
    if (batch.length === 1) {
      return [{id: null, status: 'rejected', message: `HTTP ${(error as ApiError).status}`}];
    }
    const middle = Math.ceil(batch.length / 2);
    return [
      ...(await sendBatch(context, batch.slice(0, middle))),
      ...(await sendBatch(context, batch.slice(middle))),
    ];
  }
}
