import {createDelete, createInsert} from '../../../App/Models/RecordChange';
import type {ApiRecord} from '../../../App/Services/SyncApi';
import {selectIsPullIncomplete, selectSyncPhase} from '../../../App/Stores/Sync/Selectors';
import {forwardRequest} from '../../support/Fakes/FakeNetwork';
import {SyncDevice, waitForSync} from '../../support/SyncDevice';
import {
  buildRun,
  buildSkip,
  createTapRename,
  failRequests,
  installFakeTimers,
  interruptOnce,
  isBatch,
  isPull,
  startSyncedDevices,
} from '../../support/SyncScenarios';

const HOUR_MS = 3_600_000;
const PAGED_TAP_COUNT = 1400;

installFakeTimers();

describe('push and pull', () => {
  it('delivers a run with every reading', async () => {
    const {site, office, tap} = await startSyncedDevices();
    const run = buildRun(tap.id, 'passed');

    await site.write(createInsert('run', run));
    await waitForSync();

    expect(await office.loadRecord('run', run.id)).toEqual(run);
  });

  it('delivers a deletion', async () => {
    const {site, office, tap} = await startSyncedDevices();

    await office.write(createDelete('tap', tap.id));
    await waitForSync();

    expect(await site.loadRecord('tap', tap.id)).toBeNull();
  });

  it('keeps the leading zero of a postcode', async () => {
    const {site, sample} = await startSyncedDevices({project: {postcode: '01067'}});

    expect(await site.loadRecord('project', sample.project.id)).toEqual(sample.project);
  });

  it('neither pushes nor counts a running run', async () => {
    const {site, tap} = await startSyncedDevices();

    await site.write(createInsert('run', {...buildRun(tap.id, 'passed'), result: 'running'}));
    await waitForSync();

    expect(site.network.requests).toEqual([]);
    expect(site.status.waitingCount).toBe(0);
  });

  it('pushes a record again that changed during its request', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = interruptOnce(isBatch, () =>
      site.write(createTapRename(tap.id, 'Second')),
    );

    await site.write(createTapRename(tap.id, 'First'));
    await waitForSync();

    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Second'});
  });

  it('keeps a local edit that is made while a pull is in progress', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = interruptOnce(isPull, () =>
      site.write(createTapRename(tap.id, 'Site')),
    );

    await office.write(createTapRename(tap.id, 'Office'));
    await waitForSync();

    expect(await site.loadRecord('tap', tap.id)).toMatchObject({label: 'Site'});
    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Site'});
  });

  it('delivers a record that reaches the server while a pull is in progress', async () => {
    const {account, site, tap} = await startSyncedDevices();
    const stored = account.records.find(record => record.id === tap.id) as ApiRecord;
    const updatedAt = new Date().toISOString();
    site.network.intercept = interruptOnce(isPull, async () =>
      account.pushRecords([{...stored, label: 'Meanwhile', updatedAt} as ApiRecord]),
    );

    await site.setOnline(true);

    expect(await site.loadRecord('tap', tap.id)).toMatchObject({label: 'Meanwhile'});
  });

  it('does not reload the screens for its own pushes', async () => {
    const {office} = await startSyncedDevices();

    expect(office.reloadCount).toBe(0);
  });
});

describe('conflicts', () => {
  it.each(['site', 'office'] as const)('keeps the later edit when %s syncs first', async name => {
    const devices = await startSyncedDevices();
    const {site, office, tap} = devices;
    await site.setOnline(false);
    await office.setOnline(false);
    await site.write(createTapRename(tap.id, 'Earlier'));
    await waitForSync();
    await office.write(createTapRename(tap.id, 'Later'));

    await devices[name].setOnline(true);
    await devices[name === 'site' ? 'office' : 'site'].setOnline(true);

    expect(await site.loadRecord('tap', tap.id)).toMatchObject({label: 'Later'});
    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Later'});
  });

  it('agrees on one of two edits with the same updatedAt', async () => {
    const {site, office, tap} = await startSyncedDevices();

    await site.write(createTapRename(tap.id, 'Site'));
    await office.write(createTapRename(tap.id, 'Office'));
    await waitForSync();

    expect(await site.loadRecord('tap', tap.id)).toEqual(await office.loadRecord('tap', tap.id));
  });

  it.each([
    ['passed', (tapId: string) => createInsert('run', buildRun(tapId, 'passed'))],
    ['skipped', (tapId: string) => createInsert('skip', buildSkip(tapId))],
  ])('keeps a tap %s when the office renames it later', async (status, createResult) => {
    const {site, office, tap} = await startSyncedDevices();
    await site.setOnline(false);
    await site.write(createResult(tap.id));
    await waitForSync();
    await office.write(createTapRename(tap.id, 'Renamed'));

    await site.setOnline(true);

    expect([await site.loadTapStatus(tap), await office.loadTapStatus(tap)]).toEqual([
      status,
      status,
    ]);
  });
});

describe('a wrong clock', () => {
  it.each([24 * HOUR_MS, -24 * HOUR_MS])('syncs an edit when it is off by %d ms', async errorMs => {
    const {site, office, tap} = await startSyncedDevices();
    site.clockErrorMs = errorMs;

    await site.write(createTapRename(tap.id, 'Wrong clock'));
    await waitForSync();

    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Wrong clock'});
    expect(site.status.clockOffsetMs).toBe(-errorMs);
  });

  it('restamps and resends a record that the server rejects with clockSkew', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = interruptOnce(isBatch, () => {
      site.clockErrorMs = HOUR_MS;
      return site.write(createTapRename(tap.id, 'After the jump'));
    });

    await site.write(createTapRename(tap.id, 'Before the jump'));
    await waitForSync();

    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'After the jump'});
    expect(site.status.failedItems).toEqual([]);
  });

  it('measures no offset for a correct clock on a slow link', async () => {
    const {server, site} = await startSyncedDevices();
    server.switches.delayMs = 8000;

    await site.setOnline(true);

    expect(site.status.clockOffsetMs).toBe(0);
  });
});

describe('a paged pull', () => {
  const isLaterPage = (request: {url: string}) => request.url.includes('since=');

  async function startInterruptedPull() {
    const {server, sample} = await startSyncedDevices({tapCount: PAGED_TAP_COUNT});
    const device = await SyncDevice.start(server, {isOnline: false});
    device.network.intercept = failRequests(null, isLaterPage);
    await device.setOnline(true);
    return {device, sample};
  }

  it('stays incomplete across a restart', async () => {
    const {device} = await startInterruptedPull();

    await device.restart();

    expect(selectIsPullIncomplete(device.store.getState())).toBe(true);
  });

  it('resumes at its cursor', async () => {
    const {device, sample} = await startInterruptedPull();
    device.network.intercept = forwardRequest;
    device.network.requests.length = 0;

    await device.restart();

    expect(device.network.requests.every(isLaterPage)).toBe(true);
    expect((await device.loadProject(sample.project.id))?.taps).toHaveLength(PAGED_TAP_COUNT);
    expect(selectIsPullIncomplete(device.store.getState())).toBe(false);
  });

  it('reloads the screens once', async () => {
    const {server} = await startSyncedDevices({tapCount: PAGED_TAP_COUNT});

    const device = await SyncDevice.start(server);

    expect(device.reloadCount).toBe(1);
  });

  it('does not advance the cursor past a page that could not be stored', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.services.sqlDriver.isStorageFull = true;
    await office.write(createTapRename(tap.id, 'Renamed'));
    await waitForSync();
    const phaseWhileFull = selectSyncPhase(site.store.getState());

    site.services.sqlDriver.isStorageFull = false;
    await waitForSync(60_000);

    expect(phaseWhileFull).toBe('internalError');
    expect(await site.loadRecord('tap', tap.id)).toMatchObject({label: 'Renamed'});
  });
});
