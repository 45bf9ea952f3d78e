import {persistStore} from 'redux-persist';
import createSagaMiddleware, {type Task} from 'redux-saga';
import {takeEvery} from 'typed-redux-saga';

import {loadProjectContents} from '../../App/Database/ProjectContentsRepository';
import {selectRecord} from '../../App/Database/SelectRecords';
import {openUserDatabase, type UserDatabase} from '../../App/Database/UserDatabase';
import {writeRecords} from '../../App/Database/WriteRecords';
import type {RecordChange} from '../../App/Models/RecordChange';
import type {Entity, ProjectContents} from '../../App/Models/Records';
import {getTapStatus, groupHistoryByTap} from '../../App/Models/TapStatus';
import {runRootSaga} from '../../App/Sagas';
import {systemClock, type Clock} from '../../App/Services/Clock';
import {createAppStore, type AppStore} from '../../App/Stores/CreateStore';
import {RecordActions} from '../../App/Stores/Records/Actions';
import {InMemoryAccount} from '../../dev/InMemoryApi/InMemoryAccount';
import {InMemoryApiServer} from '../../dev/InMemoryApi/InMemoryApiServer';
import {FakeNetwork} from './Fakes/FakeNetwork';
import {createTestServices, type TestServices} from './TestServices';
import {TEST_SESSION} from './TestSession';

/** Long enough for a debounced push, the other devices' pulls and their downloads. */
export const SYNC_DURATION_MS = 10_000;

export type TestServer = {server: InMemoryApiServer; account: InMemoryAccount};

/** A server that accepts TEST_SESSION. */
export function createTestServer(password = ''): TestServer {
  const server = new InMemoryApiServer();
  const account = new InMemoryAccount(password, TEST_SESSION.userId);
  server.accountsByEmail.set(TEST_SESSION.email, account);
  server.accountsByToken.set(TEST_SESSION.token, account);
  return {server, account};
}

/** Replaces the unreachable network of `services`. */
export function connectToServer(services: TestServices, server: InMemoryApiServer) {
  const network = new FakeNetwork(server, services.phone, services.fileStore);
  Object.assign(services, network.services);
  return network;
}

export async function waitForSync(durationMs = SYNC_DURATION_MS) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's store and sagas without its screens, so that a test can run several phones at once. */
export class SyncDevice {
  /** How far the phone's clock is ahead. */
  clockErrorMs = 0;
  /** How often sync has told the screens to reload. */
  reloadCount = 0;
  readonly network: FakeNetwork;
  database!: UserDatabase;
  store!: AppStore;

  private task: Task | undefined;
  private readonly clock: Clock = {
    ...systemClock,
    getInstant: () => ({monotonicMs: performance.now(), wallMs: Date.now() + this.clockErrorMs}),
  };

  constructor(
    readonly services: TestServices,
    server: InMemoryApiServer,
  ) {
    this.network = connectToServer(services, server);
  }

  static async start(server: InMemoryApiServer, {isOnline = true} = {}) {
    const device = new SyncDevice(await createTestServices(), server);
    device.services.phone.isOnline = isOnline;
    await device.restart();
    return device;
  }

  get status() {
    return this.store.getState().sync.status;
  }

  /** Kills the app, if it runs. Requests in flight can no longer write to the database. */
  async restart() {
    this.task?.cancel();
    this.services.sqlDriver = this.services.sqlDriver.clone();
    const services = {...this.services, clock: this.clock};
    this.database = await openUserDatabase(services.sqlDriver, this.clock, TEST_SESSION.userId);
    const sagaMiddleware = createSagaMiddleware();
    this.store = createAppStore(services.settingsStorage, sagaMiddleware);
    const countReload = () => {
      this.reloadCount += 1;
    };
    persistStore(this.store, null, () => {
      this.task = sagaMiddleware.run(function* () {
        yield* takeEvery(RecordActions.pulled, countReload);
        yield* runRootSaga(services);
      });
    });
    await waitForSync(0);
  }

  async write(...changes: RecordChange[]) {
    await writeRecords(this.database, null, changes);
    this.store.dispatch(RecordActions.written({projectId: null}));
  }

  async setOnline(isOnline: boolean) {
    this.services.phone.setOnline(isOnline);
    await waitForSync();
  }

  loadRecord<E extends Entity>(entity: E, id: string) {
    return selectRecord(this.database, entity, id);
  }

  loadProject(projectId: string) {
    return loadProjectContents(this.database, projectId);
  }

  async loadTapStatus({id, projectId}: {id: string; projectId: string}) {
    const {runs, skips} = (await this.loadProject(projectId)) as ProjectContents;
    return getTapStatus(groupHistoryByTap(runs, skips).get(id));
  }
}
