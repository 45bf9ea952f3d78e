import {randomUUID} from 'node:crypto';

import {getPhotoPath} from '../../App/Models/MediaPaths';
import {createDelete, createInsert, createUpdate} from '../../App/Models/RecordChange';
import type {Photo, Tap} from '../../App/Models/Records';
import type {ApiRecord} from '../../App/Services/SyncApi';
import type {ApiRequest} from '../../dev/InMemoryApi/InMemoryApiServer';
import {
  buildSampleProject,
  createSampleInserts,
  type SampleOptions,
  type SampleProject,
} from '../../dev/SampleData/SampleProject';
import {buildSampleRun} from '../../dev/SampleData/SampleRuns';
import type {Interceptor} from './Fakes/FakeNetwork';
import {createTestServer, SyncDevice, waitForSync} from './SyncDevice';
import {createSqlDriver} from './TestDatabase';
import {TEST_SESSION} from './TestSession';

const START_MS = Date.UTC(2027, 0, 12, 9, 30);

/** Call it at the top of a test file. */
export function installFakeTimers() {
  // SQLite's WebAssembly module loads under real timers.
  beforeAll(() => createSqlDriver());
  beforeEach(() => jest.useFakeTimers({now: START_MS}));
  afterEach(() => jest.useRealTimers());
}

/** Two online phones of one account, which both hold a sample project. */
export async function startSyncedDevices(options?: SampleOptions) {
  const {server, account} = createTestServer();
  const site = await SyncDevice.start(server);
  const office = await SyncDevice.start(server);
  const sample = buildSampleProject(options);
  await office.write(...createSampleInserts(sample));
  await waitForSync();
  site.network.requests.length = 0;
  office.network.requests.length = 0;
  return {server, account, site, office, sample, tap: sample.taps[0] as Tap};
}

export function buildRun(tapId: string, result: 'passed' | 'failed', startedWaitAt = Date.now()) {
  const identity = {id: randomUUID(), tapId, attemptNo: 1, isSimulated: true};
  return buildSampleRun({...identity, result, startedWaitAt});
}

export function buildSkip(tapId: string, skippedAt = Date.now()) {
  return {id: randomUUID(), tapId, note: 'No access', skippedAt, sortTimestamp: skippedAt};
}

export async function addPhoto(device: SyncDevice, tapId: string, content = 'photo bytes') {
  const id = randomUUID();
  const localUri = getPhotoPath(TEST_SESSION.userId, id);
  const photo = {id, tapId, takenAt: Date.now(), remoteKey: null, localUri};
  device.services.fileStore.files.set(localUri, Buffer.from(content));
  await device.write(createInsert('photo', {...photo, uploadState: 'pending'} satisfies Photo));
  return photo;
}

export function createTapRename(tapId: string, label = 'Renamed') {
  return createUpdate('tap', tapId, {label});
}

export function createProjectDeletes({project, locations, taps, runs, skips}: SampleProject) {
  return [
    createDelete('project', project.id),
    ...locations.map(({id}) => createDelete('location', id)),
    ...taps.map(({id}) => createDelete('tap', id)),
    ...runs.map(({id}) => createDelete('run', id)),
    ...skips.map(({id}) => createDelete('skip', id)),
  ];
}

export function getPushedRecords({body}: ApiRequest): ApiRecord[] {
  return (body as {records?: ApiRecord[]} | undefined)?.records ?? [];
}

/** Answers the matching requests with `status`, or not at all if it is null. */
export function failRequests(
  status: number | null,
  isMatch: (request: ApiRequest) => boolean = () => true,
): Interceptor {
  return async (request, forward) => {
    if (!isMatch(request)) {
      return forward();
    }
    return status === null ? null : {status, body: {}};
  };
}

/** Runs `action` once, after the server has answered a matching request and before the app knows. */
export function interruptOnce(
  isMatch: (request: ApiRequest) => boolean,
  action: () => Promise<unknown>,
): Interceptor {
  let isDone = false;
  return async (request, forward) => {
    const response = await forward();
    if (!isDone && isMatch(request)) {
      isDone = true;
      await action();
    }
    return response;
  };
}

export const isPull = (request: ApiRequest) => request.url.startsWith('/sync/pull');
export const isUpload = (request: ApiRequest) => request.url === '/media';
export const isDownload = (request: ApiRequest) => request.url.startsWith('/media/');
export const isBatch = (request: ApiRequest) => getPushedRecords(request).length > 0;
export const containsRecord = (id: string) => (request: ApiRequest) =>
  getPushedRecords(request).some(record => record.id === id);
