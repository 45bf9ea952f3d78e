import type {Entity} from './Records';

/** The server rejects a record whose `updatedAt` is further ahead of its own clock. */
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** Names one state of a record, because every change sets a new `updatedAt`. */
export type RecordVersion = {entity: Entity; id: string; updatedAt: number};

/** A record of any entity, without its local-only columns. */
export type SyncedRecord = RecordVersion & {deleted: boolean; [column: string]: unknown};

export type FailureReason =
  'recordRejected' | 'uploadFailed' | 'fileTooLarge' | 'fileMissing' | 'downloadFailed';

/** A version that is not sent or fetched again until the user retries or the record changes. */
export type SyncFailure = RecordVersion & {
  reason: FailureReason;
  /** The server's technical message. */
  detail: string | null;
};

export type FailuresByKey = Record<string, SyncFailure>;

export function getRecordKey({entity, id}: Pick<RecordVersion, 'entity' | 'id'>): string {
  return `${entity}/${id}`;
}

export function createFailure(
  {entity, id, updatedAt}: RecordVersion,
  reason: FailureReason,
  detail: string | null = null,
): SyncFailure {
  return {entity, id, updatedAt, reason, detail};
}

export function omitFailed<Version extends RecordVersion>(
  versions: Version[],
  failuresByKey: FailuresByKey,
): Version[] {
  return versions.filter(
    version => failuresByKey[getRecordKey(version)]?.updatedAt !== version.updatedAt,
  );
}
