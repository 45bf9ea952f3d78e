import {randomUUID} from 'node:crypto';

import type {Entity, RecordByEntity} from '../../App/Models/Records';
import type {SyncedRecord} from '../../App/Models/SyncRecords';
import {buildSampleRun} from '../../dev/SampleData/SampleRuns';

export const TIME_MS = Date.UTC(2025, 2, 4, 8, 15, 30, 120);

type SyncedFields = {
  [E in Entity]: Omit<RecordByEntity[E], 'id' | 'localUri' | 'uploadState' | 'fileUri' | 'logoUri'>;
};

const projectId = randomUUID();
const tapId = randomUUID();

// Every nullable timestamp is set, so that a wrong column kind makes the real server reject it.
const FIELDS: SyncedFields = {
  project: {
    name: 'Haus 3/4: "Süd"',
    customerName: 'Müller & Söhne',
    street: '',
    postcode: '01067',
    city: 'Dresden',
    status: 'completed',
    createdAt: TIME_MS,
    completedAt: TIME_MS,
    heaterReset: true,
    scaldProtectionRestored: false,
    hotWaterDrained: null,
  },
  contact: {projectId, name: 'Caretaker', role: null, phone: '0351', email: null, sortIndex: 1},
  location: {projectId, parentId: null, kind: 'floor', name: '1. OG', sortIndex: 2},
  tap: {projectId, locationId: randomUUID(), label: 'A', type: 'other', notes: '🚿', sortIndex: 0},
  photo: {tapId, takenAt: TIME_MS, remoteKey: 'a'.repeat(64)},
  run: buildSampleRun({
    id: '',
    tapId,
    attemptNo: 1,
    isSimulated: true,
    result: 'failed',
    startedWaitAt: TIME_MS,
  }),
  skip: {tapId, note: 'No access', skippedAt: TIME_MS, sortTimestamp: TIME_MS},
  report: {
    projectId,
    createdAt: TIME_MS,
    language: 'de',
    tapCount: 2,
    passedCount: 1,
    resultsHash: 'hash',
    remoteKey: null,
  },
  profile: {displayName: 'Technician', company: 'Plumbing Ltd', logoKey: null},
};

export function buildRecord(entity: Entity, overrides: Partial<SyncedRecord> = {}): SyncedRecord {
  const common = {entity, id: randomUUID(), updatedAt: TIME_MS, deleted: false};
  return {...FIELDS[entity], ...common, ...overrides};
}
