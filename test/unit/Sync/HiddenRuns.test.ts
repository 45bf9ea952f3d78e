import {
  createDelete,
  createInsert,
  createUpdate,
  type RecordChange,
} from '../../../App/Models/RecordChange';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {waitForSync, type SyncDevice} from '../../support/SyncDevice';
import {
  addPhoto,
  buildRun,
  createProjectDeletes,
  startSyncedDevices,
  installFakeTimers,
} from '../../support/SyncScenarios';

const HOUR_MS = 3_600_000;

type Devices = Awaited<ReturnType<typeof startSyncedDevices>>;

/** The site passes the first tap offline, an hour before the office makes `officeChanges`. */
async function hideRun({site, office, tap}: Devices, officeChanges: RecordChange[]) {
  await site.setOnline(false);
  await site.write(createInsert('run', buildRun(tap.id, 'passed', Date.now() - HOUR_MS)));
  await office.write(...officeChanges);
  await waitForSync();
  await site.setOnline(true);
}

async function restoreTap(device: SyncDevice, tapId: string) {
  device.store.dispatch(SyncActions.restoreTap({tapId}, () => undefined));
  await waitForSync();
}

installFakeTimers();

describe.each([
  ['tap', ({tap}: Devices) => [createDelete('tap', tap.id)]],
  ['section', ({sample}: Devices) => [createDelete('location', sample.locations[0]?.id ?? '')]],
  ['project', ({sample}: Devices) => createProjectDeletes(sample)],
])('a run whose %s another device deleted', (_ancestor, createDeletes) => {
  it('is listed on both devices', async () => {
    const devices = await startSyncedDevices();

    await hideRun(devices, createDeletes(devices));

    const expected = [{label: 'Washbasin', runCount: 1, latestResult: 'passed'}];
    expect(devices.site.status.hiddenTaps).toMatchObject(expected);
    expect(devices.office.status.hiddenTaps).toMatchObject(expected);
  });

  it('counts again after Restore', async () => {
    const devices = await startSyncedDevices();
    const {site, office, tap} = devices;
    await hideRun(devices, createDeletes(devices));

    await restoreTap(site, tap.id);

    expect(await office.loadTapStatus(tap)).toBe('passed');
    expect(office.status.hiddenTaps).toEqual([]);
  });
});

it('lists nothing for a delete that covers the runs', async () => {
  const {site, office, sample} = await startSyncedDevices({statuses: ['passed']});

  await office.write(...createProjectDeletes(sample));
  await waitForSync();

  expect(site.status.hiddenTaps).toEqual([]);
});

it('finds a run under a deleted location of a cycle', async () => {
  const devices = await startSyncedDevices();
  const sectionId = devices.sample.locations[0]?.id ?? '';

  await hideRun(devices, [
    createUpdate('location', sectionId, {parentId: devices.tap.locationId, deleted: true}),
  ]);

  expect(devices.site.status.hiddenTaps).toHaveLength(1);
});

it('deletes the runs on request', async () => {
  const devices = await startSyncedDevices();
  const {site, office, tap} = devices;
  await hideRun(devices, [createDelete('tap', tap.id)]);

  site.store.dispatch(SyncActions.discardRuns({tapId: tap.id}, () => undefined));
  await waitForSync();

  expect(office.status.hiddenTaps).toEqual([]);
});

describe('Restore', () => {
  it('brings back a later failure that was deleted with the tap', async () => {
    const devices = await startSyncedDevices();
    const {site, office, tap} = devices;
    const failure = buildRun(tap.id, 'failed');
    await office.write(createInsert('run', failure));
    await hideRun(devices, [createDelete('tap', tap.id), createDelete('run', failure.id)]);

    await restoreTap(site, tap.id);

    expect(await site.loadTapStatus(tap)).toBe('failed');
  });

  it("leaves a room's other taps deleted", async () => {
    const devices = await startSyncedDevices();
    const {site, sample, tap} = devices;
    const tapDeletes = sample.taps.map(({id}) => createDelete('tap', id));
    await hideRun(devices, [createDelete('location', tap.locationId), ...tapDeletes]);

    await restoreTap(site, tap.id);

    expect((await site.loadProject(tap.projectId))?.taps).toEqual([tap]);
  });

  it('brings back a project with the taps that it had when it was deleted', async () => {
    const devices = await startSyncedDevices({tapCount: 3});
    const {site, office, sample, tap} = devices;
    const remainingTaps = sample.taps.slice(0, 2);
    await office.write(createDelete('tap', sample.taps[2]?.id ?? ''));
    await waitForSync(HOUR_MS);
    await hideRun(devices, createProjectDeletes({...sample, taps: remainingTaps}));

    await restoreTap(site, tap.id);

    expect(new Set((await site.loadProject(tap.projectId))?.taps)).toEqual(new Set(remainingTaps));
  });

  it.each(['completed', 'archived'] as const)('makes a %s project active', async status => {
    const devices = await startSyncedDevices();
    const {site, tap} = devices;
    await hideRun(devices, [
      createDelete('tap', tap.id),
      createUpdate('project', tap.projectId, {status, completedAt: Date.now()}),
    ]);

    await restoreTap(site, tap.id);

    expect(await site.loadTapStatus(tap)).toBe('passed');
    expect(await site.loadRecord('project', tap.projectId)).toMatchObject({
      status: 'active',
      completedAt: null,
    });
  });

  it('downloads the photos again that were deleted with the tap', async () => {
    const devices = await startSyncedDevices();
    const {site, tap} = devices;
    const {id, localUri} = await addPhoto(site, tap.id);
    await waitForSync();
    await hideRun(devices, [createDelete('tap', tap.id), createDelete('photo', id)]);

    await restoreTap(site, tap.id);

    expect(await site.loadRecord('photo', id)).toMatchObject({localUri});
    expect(await site.services.fileStore.hasFile(localUri)).toBe(true);
  });
});
