import fc from 'fast-check';

import {loadProjectDeletion, loadTapDeletion} from '../../../App/Database/DeletionRepository';
import {selectRecords} from '../../../App/Database/SelectRecords';
import {ENTITIES, getSyncedColumns} from '../../../App/Database/SyncedRows';
import {createInsert, createUpdate, type RecordChange} from '../../../App/Models/RecordChange';
import type {Run, Tap} from '../../../App/Models/Records';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {MAX_BACKOFF_MS} from '../../../App/Sync/Backoff';
import {buildSampleProject, createSampleInserts} from '../../../dev/SampleData/SampleProject';
import {forwardRequest, type Interceptor} from '../../support/Fakes/FakeNetwork';
import {SyncDevice, waitForSync} from '../../support/SyncDevice';
import {
  addPhoto,
  buildRun,
  buildSkip,
  startSyncedDevices,
  installFakeTimers,
} from '../../support/SyncScenarios';
import {loadLocationDeletion, loadVisibleTaps} from './DeviceHelpers';

// Without jitter in the backoff, the seed alone decides a scenario.
jest.mock('lodash/random', () => (_lower: number, upper: number) => upper);

const SEED = 70;
const SCENARIO_COUNT = 25;
const MINUTE_MS = 60_000;
const CLOCK_ERRORS_MS = [0, 4, -4, 6, 1440, -1440, 525_600].map(minutes => minutes * MINUTE_MS);

const ACTIONS = [
  'addTap',
  'renameLocation',
  'renameProject',
  'deleteTap',
  'deleteLocation',
  'deleteProject',
  'pass',
  'fail',
  'skip',
  'addPhoto',
  'restore',
  'setClock',
  'toggleNetwork',
  'restart',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  // Frequent renames of few taps make edits collide with each other and with requests.
  action: fc.oneof(fc.constant('rename' as const), fc.constantFrom(...ACTIONS)),
  choice: fc.nat(1000),
  pauseMs: fc.constantFrom(0, 1, 300, 1100, 5000),
});

const faultArbitrary = fc.record({
  kind: fc.oneof(
    {weight: 2, arbitrary: fc.constant('none')},
    {weight: 1, arbitrary: fc.constantFrom('dropRequest', 'loseResponse', 'serverError')},
  ),
  // Each way, so that the last one ends in a timeout after the server has answered.
  latencyMs: fc.constantFrom(0, 200, 1000, 2000, 4000, 10_000),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the users did, to compare with what the devices hold in the end. */
type RunHistory = {runs: Run[]; deletedRunIds: Set<string>};

function createFaultyLink(faults: Fault[]): Interceptor {
  let requestCount = 0;
  return async (_request, forward) => {
    const {kind, latencyMs} = faults[requestCount++ % faults.length] as Fault;
    const waitForLatency = () => new Promise(resolve => setTimeout(resolve, latencyMs));
    await waitForLatency();
    if (kind === 'dropRequest' || kind === 'serverError') {
      return kind === 'dropRequest' ? null : {status: 503, body: {}};
    }
    const response = await forward();
    await waitForLatency();
    return kind === 'loseResponse' ? null : response;
  };
}

async function applyStep(device: SyncDevice, {action, choice}: Step, runHistory: RunHistory) {
  const {phone} = device.services;
  const hiddenTap = device.status.hiddenTaps[0];
  const taps = await selectRecords(device.database, 'tap', '1 ORDER BY sortIndex, label');
  const tap = taps[choice % taps.length];
  if (action === 'restart') {
    await device.restart();
  } else if (action === 'toggleNetwork') {
    phone.setOnline(!phone.isOnline);
  } else if (action === 'setClock') {
    device.clockErrorMs = CLOCK_ERRORS_MS[choice % CLOCK_ERRORS_MS.length] as number;
  } else if (action === 'restore' && hiddenTap) {
    device.store.dispatch(SyncActions.restoreTap(hiddenTap, () => undefined));
  } else if (tap) {
    await editTap(device, tap, {action, choice}, runHistory);
  } else {
    // Every tap is deleted, and the remaining steps need one. The name decides the sample's ids.
    const sample = buildSampleProject({project: {name: crypto.randomUUID()}});
    await device.write(...createSampleInserts(sample));
  }
}

async function editTap(
  device: SyncDevice,
  tap: Tap,
  {action, choice}: Pick<Step, 'action' | 'choice'>,
  runHistory: RunHistory,
) {
  if (action === 'rename') {
    await device.write(createUpdate('tap', tap.id, {label: `Tap ${choice}`}));
  } else if (action === 'addTap') {
    await device.write(createInsert('tap', {...tap, id: crypto.randomUUID(), sortIndex: choice}));
  } else if (action === 'renameLocation') {
    await device.write(createUpdate('location', tap.locationId, {name: `Room ${choice}`}));
  } else if (action === 'renameProject') {
    await device.write(createUpdate('project', tap.projectId, {name: `Project ${choice}`}));
  } else if (action === 'deleteTap') {
    await writeDeletion(device, await loadTapDeletion(device.database, [tap.id]), runHistory);
  } else if (action === 'deleteLocation') {
    const changes = await loadLocationDeletion(device, tap.projectId, tap.locationId);
    await writeDeletion(device, changes, runHistory);
  } else if (action === 'deleteProject') {
    const changes = await loadProjectDeletion(device.database, tap.projectId);
    await writeDeletion(device, changes, runHistory);
  } else if (action === 'pass' || action === 'fail') {
    const run = buildRun(tap.id, action === 'pass' ? 'passed' : 'failed');
    runHistory.runs.push(run);
    await device.write(createInsert('run', run));
  } else if (action === 'skip') {
    await device.write(createInsert('skip', buildSkip(tap.id)));
  } else if (action === 'addPhoto') {
    await addPhoto(device, tap.id, `photo ${choice}`);
  }
}

async function writeDeletion(device: SyncDevice, changes: RecordChange[], runHistory: RunHistory) {
  changes
    .filter(({entity}) => entity === 'run')
    .forEach(({id}) => runHistory.deletedRunIds.add(id));
  await device.write(...changes);
}

async function runScenario(steps: Step[], faults: Fault[]) {
  jest.clearAllTimers();
  const {server, site, office} = await startSyncedDevices();
  const devices = [site, office, await SyncDevice.start(server)];
  const runHistory: RunHistory = {runs: [], deletedRunIds: new Set()};
  const faultyLink = createFaultyLink(faults);
  devices.forEach(device => (device.network.intercept = faultyLink));

  for (const step of steps) {
    await applyStep(devices[step.deviceIndex] as SyncDevice, step, runHistory);
    await waitForSync(step.pauseMs);
  }

  // The network recovers. Nobody presses "Sync now".
  for (const {network, services} of devices) {
    network.intercept = forwardRequest;
    if (!services.phone.isOnline) {
      services.phone.setOnline(true);
    }
  }
  await waitForSync(3 * MAX_BACKOFF_MS);
  return {devices, runHistory};
}

function loadAllRows({database}: SyncDevice) {
  return Promise.all(
    ENTITIES.map(entity =>
      database.sql.query(`SELECT ${getSyncedColumns(entity).join()} FROM ${entity} ORDER BY id`),
    ),
  );
}

async function loadVisibleTapIds(device: SyncDevice) {
  const projects = await selectRecords(device.database, 'project', '1');
  const groups = await Promise.all(projects.map(({id}) => loadVisibleTaps(device, id)));
  return groups.flat().map(tap => tap.id);
}

async function expectRunIsKept(device: SyncDevice, run: Run) {
  const isTapVisible = (await loadVisibleTapIds(device)).includes(run.tapId);
  const isListedAsHidden = device.status.hiddenTaps.some(({tapId}) => tapId === run.tapId);
  // A clock change can correct the sortTimestamp.
  const expectedRun = {...run, sortTimestamp: expect.any(Number)};
  expect(await device.loadRecord('run', run.id)).toEqual(expectedRun);
  expect(isTapVisible || isListedAsHidden).toBe(true);
}

async function expectVisibleHistoryIsWhole(device: SyncDevice) {
  const visibleTapIds = await loadVisibleTapIds(device);
  const deletedEntries = await device.database.sql.query<{tapId: string}>(
    'SELECT tapId FROM run WHERE deleted = 1 UNION SELECT tapId FROM skip WHERE deleted = 1',
  );
  expect(deletedEntries.filter(({tapId}) => visibleTapIds.includes(tapId))).toEqual([]);
}

installFakeTimers();

it('converges on three devices and loses no finished run, whatever the network does', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 20, maxLength: 60, size: 'max'}),
    fc.array(faultArbitrary, {minLength: 10, maxLength: 30}),
    async (steps, faults) => {
      const {devices, runHistory} = await runScenario(steps, faults);

      const expectedRows = await loadAllRows(devices[0] as SyncDevice);
      for (const device of devices) {
        expect(await loadAllRows(device)).toEqual(expectedRows);
        expect(device.status).toMatchObject({waitingCount: 0, downloadCount: 0, failedItems: []});
        expect(device.status.isPullIncomplete).toBe(false);
        await expectVisibleHistoryIsWhole(device);
        for (const run of runHistory.runs.filter(({id}) => !runHistory.deletedRunIds.has(id))) {
          await expectRunIsKept(device, run);
        }
      }
    },
  );

  // Shrinking a failed scenario would outlast the timeout.
  await fc.assert(property, {seed: SEED, numRuns: SCENARIO_COUNT, endOnFailure: true});
}, 300_000);
