import {loadProjectDeletion, loadTapDeletion} from '../../../App/Database/DeletionRepository';
import {savePulledPage} from '../../../App/Database/PullRepository';
import {createUpdate} from '../../../App/Models/RecordChange';
import {decodeRecords} from '../../../App/Sync/WireFormat';
import {SyncDevice, waitForSync} from '../../support/SyncDevice';
import {
  failRequests,
  installFakeTimers,
  isPull,
  startSyncedDevices,
} from '../../support/SyncScenarios';
import {HOUR_MS, loadLocationDeletion, loadStatuses, recordResult} from './DeviceHelpers';

type Devices = Awaited<ReturnType<typeof startSyncedDevices>>;

const STATUSES = ['passed', 'skipped', 'pending'] as const;

const DELETIONS = {
  project: ({office, tap}: Devices) => loadProjectDeletion(office.database, tap.projectId),
  location: ({office, sample, tap}: Devices) =>
    loadLocationDeletion(office, tap.projectId, sample.locations[0]?.id ?? ''),
  tap: ({office, tap}: Devices) => loadTapDeletion(office.database, [tap.id]),
};

const EDITS = {
  project: ({tap}: Devices) => createUpdate('project', tap.projectId, {name: 'Renamed'}),
  location: ({sample}: Devices) =>
    createUpdate('location', sample.locations[0]?.id ?? '', {name: 'Renamed'}),
  tap: ({tap}: Devices) => createUpdate('tap', tap.id, {notes: 'Aerator replaced'}),
};

type Parent = keyof typeof EDITS;

function startDevices() {
  return startSyncedDevices({tapCount: STATUSES.length, statuses: [...STATUSES]});
}

/** The office deletes, and an hour later the site edits. The site stays offline. */
async function deleteThenEdit(devices: Devices, deleted: Parent, edited: Parent) {
  await devices.site.setOnline(false);
  await devices.office.write(...(await DELETIONS[deleted](devices)));
  await waitForSync(HOUR_MS);
  await devices.site.write(EDITS[edited](devices));
}

installFakeTimers();

describe.each<[Parent, Parent]>([
  ['project', 'project'],
  ['project', 'location'],
  ['project', 'tap'],
  ['location', 'location'],
  ['tap', 'tap'],
])('a deleted %s that an edit of a %s revives', (deleted, edited) => {
  it('comes back whole without the help of the deleting device', async () => {
    const devices = await startDevices();
    const {server, site, office, tap} = devices;
    await deleteThenEdit(devices, deleted, edited);
    await office.setOnline(false);

    await site.setOnline(true);

    expect(await loadStatuses(site, tap)).toEqual(STATUSES);
    expect(await loadStatuses(await SyncDevice.start(server), tap)).toEqual(STATUSES);
  });

  it('comes back whole when the deletion reaches the server after the edit', async () => {
    const devices = await startDevices();
    const {site, office, tap} = devices;
    await office.setOnline(false);
    await deleteThenEdit(devices, deleted, edited);
    await site.setOnline(true);

    await office.setOnline(true);

    expect(await loadStatuses(site, tap)).toEqual(STATUSES);
    expect(await loadStatuses(office, tap)).toEqual(STATUSES);
  });

  it('comes back whole when the editing device cannot pull', async () => {
    const devices = await startDevices();
    const {site, office, tap} = devices;
    await deleteThenEdit(devices, deleted, edited);
    site.network.intercept = failRequests(400, isPull);

    await site.setOnline(true);

    expect(await loadStatuses(office, tap)).toEqual(STATUSES);
  });
});

it("brings back a revived tap's locations without their other taps", async () => {
  const devices = await startDevices();
  await deleteThenEdit(devices, 'location', 'tap');

  await devices.site.setOnline(true);

  expect(await loadStatuses(devices.office, devices.tap)).toEqual(['passed']);
});

it('keeps the later failure of a revived tap', async () => {
  const devices = await startSyncedDevices({tapCount: 1});
  const {site, office, tap} = devices;
  await site.setOnline(false);
  await recordResult(site, tap.id, 'passed');
  await waitForSync(HOUR_MS);
  await recordResult(office, tap.id, 'failed');
  await deleteThenEdit(devices, 'tap', 'tap');

  await site.setOnline(true);

  expect(await loadStatuses(site, tap)).toEqual(['failed']);
  expect(await loadStatuses(office, tap)).toEqual(['failed']);
});

it('keeps the completion that revived a project, with all its taps', async () => {
  const devices = await startDevices();
  const {site, office, tap} = devices;
  await deleteThenEdit(devices, 'project', 'project');
  await site.write(createUpdate('project', tap.projectId, {status: 'completed'}));

  await site.setOnline(true);

  expect(await office.loadRecord('project', tap.projectId)).toMatchObject({status: 'completed'});
  expect(await loadStatuses(office, tap)).toEqual(STATUSES);
});

it('leaves a tap deleted that was deleted before its project', async () => {
  const devices = await startDevices();
  const {site, office, tap} = devices;
  await office.write(...(await DELETIONS.tap(devices)));
  await waitForSync(HOUR_MS);
  await deleteThenEdit(devices, 'project', 'project');

  await site.setOnline(true);

  expect(await loadStatuses(office, tap)).toEqual(['skipped', 'pending']);
});

it('leaves a tap deleted that was deleted after the revival', async () => {
  const devices = await startDevices();
  const {site, office, tap} = devices;
  await deleteThenEdit(devices, 'project', 'project');
  await office.setOnline(false);
  await site.setOnline(true);
  await site.write(...(await loadTapDeletion(site.database, [tap.id])));
  await waitForSync();

  await office.setOnline(true);

  expect(await loadStatuses(site, tap)).toEqual(['skipped', 'pending']);
});

describe('a restart between the pull and the restore', () => {
  async function restartAfterPull() {
    const devices = await startDevices();
    const {account, site} = devices;
    await deleteThenEdit(devices, 'project', 'project');
    await devices.office.setOnline(false);
    const {records, nextCursor} = account.pullRecords(0, account.records.length);
    await savePulledPage(site.database, {
      records: decodeRecords(records),
      nextCursor,
      hasMore: false,
      serverTimeMs: Date.now(),
      clockOffsetMs: 0,
    });
    await site.restart();
    return devices;
  }

  it('makes completion and reports wait', async () => {
    const {site} = await restartAfterPull();

    expect(site.status.isPullIncomplete).toBe(true);
  });

  it('leaves the restore to the next sync', async () => {
    const {site, tap} = await restartAfterPull();

    await site.setOnline(true);

    expect(await loadStatuses(site, tap)).toEqual(STATUSES);
    expect(site.status).toMatchObject({isPullIncomplete: false, waitingCount: 0});
  });
});
