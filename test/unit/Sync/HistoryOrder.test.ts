import {createInsert} from '../../../App/Models/RecordChange';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {waitForSync} from '../../support/SyncDevice';
import {
  buildRun,
  installFakeTimers,
  isBatch,
  startSyncedDevices,
} from '../../support/SyncScenarios';
import {HOUR_MS, recordResult, type Result} from './DeviceHelpers';

installFakeTimers();

/** The site's clock is off by `measuredErrorMs` at its last sync, and by `errorMs` afterwards. */
async function startOffline(errorMs: number, measuredErrorMs = 0) {
  const devices = await startSyncedDevices();
  const {site} = devices;
  site.clockErrorMs = measuredErrorMs;
  site.store.dispatch(SyncActions.pullRequested());
  await waitForSync();
  await site.setOnline(false);
  site.clockErrorMs = errorMs;
  return devices;
}

describe.each([
  ['ahead', 2 * HOUR_MS, 0],
  ['behind', -2 * HOUR_MS, 0],
  ['set forward to the right time', 0, -2 * HOUR_MS],
  ['set back to the right time', 0, 2 * HOUR_MS],
])('a clock that is %s while offline', (_change, errorMs, measuredErrorMs) => {
  it.each([
    ['site', 'office'],
    ['office', 'site'],
  ] as const)("sorts the %s's pass before the %s's later failure", async (first, second) => {
    const devices = await startOffline(errorMs, measuredErrorMs);
    const {site, office, tap} = devices;
    await recordResult(devices[first], tap.id, 'passed');
    await waitForSync(HOUR_MS);
    await recordResult(devices[second], tap.id, 'failed');
    await waitForSync();

    await site.setOnline(true);

    expect(await site.loadTapStatus(tap)).toBe('failed');
    expect(await office.loadTapStatus(tap)).toBe('failed');
  });

  it.each<[Result, Result]>([
    ['failed', 'passed'],
    ['passed', 'failed'],
    ['failed', 'skipped'],
  ])("keeps the site's own order of %s, then %s", async (first, second) => {
    const {site, office, tap} = await startOffline(errorMs, measuredErrorMs);
    await recordResult(site, tap.id, first);
    await recordResult(site, tap.id, second);

    await site.setOnline(true);

    expect(await office.loadTapStatus(tap)).toBe(second);
  });
});

it("does not let a successful retry hide another phone's later failure", async () => {
  const {site, office, tap} = await startOffline(2 * HOUR_MS);
  await recordResult(site, tap.id, 'failed');
  await recordResult(site, tap.id, 'passed');
  await waitForSync(HOUR_MS);
  await recordResult(office, tap.id, 'failed');
  await waitForSync(2 * HOUR_MS);

  await site.setOnline(true);

  expect(await office.loadTapStatus(tap)).toBe('failed');
});

it('does not move back a failure from before the clock jumped ahead', async () => {
  const {site, office, tap} = await startOffline(0);
  await recordResult(office, tap.id, 'passed');
  await waitForSync(HOUR_MS);
  await recordResult(site, tap.id, 'failed');
  site.clockErrorMs = 2 * HOUR_MS;

  await site.setOnline(true);

  expect(await office.loadTapStatus(tap)).toBe('failed');
});

it('does not move a pass before a failure that the phone knew', async () => {
  const {site, office, tap} = await startSyncedDevices();
  await recordResult(office, tap.id, 'failed');
  await waitForSync();
  await site.setOnline(false);
  await recordResult(site, tap.id, 'passed');
  site.clockErrorMs = 2 * HOUR_MS;

  await site.setOnline(true);

  expect(await office.loadTapStatus(tap)).toBe('passed');
});

it('corrects a running run, although only a pull measures the clock', async () => {
  const {site, tap} = await startOffline(2 * HOUR_MS);
  const run = buildRun(tap.id, 'passed', Date.now() + site.clockErrorMs);
  await site.write(createInsert('run', {...run, result: 'running'}));

  await site.setOnline(true);

  expect((await site.loadRecord('run', run.id))?.sortTimestamp).toBeLessThanOrEqual(Date.now());
});

it('does not move a run whose push response was lost', async () => {
  const {site, tap} = await startSyncedDevices();
  site.network.intercept = async (request, forward) => {
    const response = await forward();
    return isBatch(request) ? null : response;
  };
  const runId = await recordResult(site, tap.id, 'passed');
  const sentRun = await site.loadRecord('run', runId);
  await waitForSync();
  site.clockErrorMs = 2 * HOUR_MS;

  await waitForSync(HOUR_MS);

  expect(await site.loadRecord('run', runId)).toEqual(sentRun);
});
