import mapValues from 'lodash/mapValues';

import {COLUMNS, getColumns} from '../Database/Columns';
import type {Entity, RecordByEntity} from '../Models/Records';
import type {SyncedRecord} from '../Models/SyncRecords';
import type {ApiRecord} from '../Services/SyncApi';

export function encodeRecord(record: SyncedRecord): ApiRecord {
  return convertTimestamps(record, value => new Date(value as number).toISOString()) as ApiRecord;
}

/** Leaves out the entities that only a later version of the app knows. */
export function decodeRecords(records: ApiRecord[]): SyncedRecord[] {
  return records
    .filter(record => record.entity in COLUMNS)
    .map(record => convertTimestamps(record, value => Date.parse(value as string)) as SyncedRecord);
}

function convertTimestamps(
  record: {entity: Entity; [column: string]: unknown},
  convert: (timestamp: unknown) => unknown,
): Record<string, unknown> {
  const kinds = getColumns(record.entity);
  return mapValues(record, (value, column) =>
    value !== null && (column === 'updatedAt' || kinds[column] === 'timestamp')
      ? convert(value)
      : value,
  );
}

// The types below make tsc name each entity whose fields differ from the generated API types.

type LocalColumn = 'localUri' | 'uploadState' | 'fileUri' | 'logoUri';
type TimestampColumn = `${string}At` | 'sortTimestamp';

type ExpectedFields<Fields> = {
  [Column in Exclude<keyof Fields, LocalColumn>]: Column extends TimestampColumn
    ? Exclude<Fields[Column], number> | string
    : Exclude<Fields[Column], 'running'>;
};

type ApiFields<E> = Omit<Extract<ApiRecord, {entity: E}>, 'entity' | 'updatedAt' | 'deleted'>;

type IsSame<First, Second> = [First, Second] extends [Second, First] ? true : false;

type MismatchedEntity = {
  [E in Entity]: IsSame<ExpectedFields<RecordByEntity[E]>, ApiFields<E>> extends true ? never : E;
}[Entity];

type ExpectNone<Mismatch extends never> = Mismatch;

export type WireFormatCheck = ExpectNone<MismatchedEntity | Exclude<ApiRecord['entity'], Entity>>;
