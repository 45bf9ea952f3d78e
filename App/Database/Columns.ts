import type {Entity, RecordByEntity} from '../Models/Records';
import type {SqlRow, SqlValue} from '../Services/SqlDatabase';

/** `local` is a text column that is never synced. A `timestamp` is ISO 8601 on the wire. */
export type ColumnKind = 'text' | 'number' | 'timestamp' | 'boolean' | 'json' | 'local';

/** Each entity's table has the entity's name, these columns, `updatedAt`, `deleted` and `isUnsynced`. */
export const COLUMNS: {[E in Entity]: Record<keyof RecordByEntity[E], ColumnKind>} = {
  project: {
    id: 'text',
    name: 'text',
    customerName: 'text',
    street: 'text',
    postcode: 'text',
    city: 'text',
    status: 'text',
    createdAt: 'timestamp',
    completedAt: 'timestamp',
    heaterReset: 'boolean',
    scaldProtectionRestored: 'boolean',
    hotWaterDrained: 'boolean',
  },
  contact: {
    id: 'text',
    projectId: 'text',
    name: 'text',
    role: 'text',
    phone: 'text',
    email: 'text',
    sortIndex: 'number',
  },
  location: {
    id: 'text',
    projectId: 'text',
    parentId: 'text',
    kind: 'text',
    name: 'text',
    sortIndex: 'number',
  },
  tap: {
    id: 'text',
    projectId: 'text',
    locationId: 'text',
    label: 'text',
    type: 'text',
    notes: 'text',
    sortIndex: 'number',
  },
  photo: {
    id: 'text',
    tapId: 'text',
    takenAt: 'timestamp',
    remoteKey: 'text',
    localUri: 'local',
    uploadState: 'local',
  },
  run: {
    id: 'text',
    tapId: 'text',
    attemptNo: 'number',
    result: 'text',
    failReason: 'text',
    startedWaitAt: 'timestamp',
    logStartAt: 'timestamp',
    logEndAt: 'timestamp',
    minC: 'number',
    maxC: 'number',
    meanC: 'number',
    checklistDone: 'boolean',
    deviceId: 'text',
    probeName: 'text',
    probeFirmware: 'text',
    probeSerial: 'text',
    phoneName: 'text',
    technicianName: 'text',
    isSimulated: 'boolean',
    utcOffsetMinutes: 'number',
    sortTimestamp: 'timestamp',
    readingTimesMs: 'json',
    readingTempsC: 'json',
  },
  skip: {
    id: 'text',
    tapId: 'text',
    note: 'text',
    skippedAt: 'timestamp',
    sortTimestamp: 'timestamp',
  },
  report: {
    id: 'text',
    projectId: 'text',
    createdAt: 'timestamp',
    language: 'text',
    tapCount: 'number',
    passedCount: 'number',
    resultsHash: 'text',
    remoteKey: 'text',
    fileUri: 'local',
  },
  profile: {id: 'text', displayName: 'text', company: 'text', logoKey: 'text', logoUri: 'local'},
};

export function getColumns(entity: Entity): Record<string, ColumnKind> {
  return COLUMNS[entity];
}

export function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

/** Converts the boolean and JSON columns of query rows, in place. */
export function decodeRows<Decoded>(entity: Entity, rows: SqlRow[]): Decoded[] {
  const decodedRows: Record<string, unknown>[] = rows;
  for (const [column, kind] of Object.entries(getColumns(entity))) {
    if (kind !== 'boolean' && kind !== 'json') {
      continue;
    }
    for (const row of decodedRows) {
      const value = row[column];
      if (value !== null && value !== undefined) {
        row[column] = kind === 'boolean' ? value === 1 : JSON.parse(value as string);
      }
    }
  }
  return decodedRows as Decoded[];
}
