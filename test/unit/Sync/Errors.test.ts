import {createInsert} from '../../../App/Models/RecordChange';
import {getRecordKey} from '../../../App/Models/SyncRecords';
import {SessionActions} from '../../../App/Stores/Session/Actions';
import {selectIsSessionExpired} from '../../../App/Stores/Session/Selectors';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {selectSyncPhase} from '../../../App/Stores/Sync/Selectors';
import {getBackoffMs, MAX_BACKOFF_MS} from '../../../App/Sync/Backoff';
import {forwardRequest, type Interceptor} from '../../support/Fakes/FakeNetwork';
import {waitForSync, type SyncDevice} from '../../support/SyncDevice';
import {
  buildRun,
  containsRecord,
  createTapRename,
  failRequests,
  getPushedRecords,
  installFakeTimers,
  isBatch,
  startSyncedDevices,
} from '../../support/SyncScenarios';
import {TEST_SESSION} from '../../support/TestSession';

installFakeTimers();

describe('temporary errors', () => {
  it.each([null, 408, 429, 500, 503])('retries after status %s', async status => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = failRequests(status);
    await site.write(createTapRename(tap.id));
    await waitForSync();

    site.network.intercept = forwardRequest;
    await waitForSync(MAX_BACKOFF_MS);

    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Renamed'});
  });

  it.each([
    [1, 1000, 2000],
    [2, 2000, 4000],
    [5, 16_000, 32_000],
    [5000, 60_000, 120_000],
  ])('waits after failure %d between %d and %d ms', (failureCount, minMs, maxMs) => {
    const delays = Array.from({length: 100}, () => getBackoffMs(failureCount));

    expect(Math.min(...delays)).toBeGreaterThanOrEqual(minMs);
    expect(Math.max(...delays)).toBeLessThanOrEqual(maxMs);
    expect(new Set(delays).size).toBeGreaterThan(1);
  });

  it('backs off during an outage', async () => {
    const {site, tap} = await startSyncedDevices();
    site.network.intercept = failRequests(503);

    await site.write(createTapRename(tap.id));
    await waitForSync(60_000);

    expect(site.network.requests.length).toBeLessThanOrEqual(6);
  });

  it('keeps an item queued when its request times out', async () => {
    const {site, tap} = await startSyncedDevices();
    site.network.intercept = () => new Promise(() => undefined);

    await site.write(createTapRename(tap.id));
    await waitForSync(16_500);

    expect(selectSyncPhase(site.store.getState())).toBe('unreachable');
    expect(site.status).toMatchObject({waitingCount: 1, failedItems: []});
  });

  it('sends smaller batches on a link too slow for a normal one', async () => {
    const {site, tap} = await startSyncedDevices();
    site.network.intercept = async (request, forward) => {
      // 2 KB per second.
      await new Promise(resolve => setTimeout(resolve, JSON.stringify(request).length / 2));
      return forward();
    };
    const runs = Array.from({length: 100}, () => buildRun(tap.id, 'passed'));

    await site.write(...runs.map(run => createInsert('run', run)));
    await waitForSync(5 * 60_000);

    expect(site.status.waitingCount).toBe(0);
  });

  it('does not take the login page of a Wi-Fi network for a success', async () => {
    const {site, tap} = await startSyncedDevices();
    site.network.intercept = async () => ({status: 200, body: '<html>Welcome</html>'});

    await site.write(createTapRename(tap.id));
    await waitForSync();

    expect(site.status).toMatchObject({waitingCount: 1, failedItems: []});
  });

  it.each([
    [null, false],
    [500, true],
  ])('after status %s, has sent a crash report: %s', async (status, isReported) => {
    const {site} = await startSyncedDevices();
    site.network.intercept = failRequests(status);

    await site.setOnline(true);

    expect(site.services.crashReporter.reports.length > 0).toBe(isReported);
  });
});

describe('401', () => {
  async function signInAgain(device: SyncDevice, token: string) {
    device.store.dispatch(SessionActions.stored({...TEST_SESSION, token}));
    await waitForSync();
  }

  async function startExpired() {
    const devices = await startSyncedDevices();
    const {server, account, site, tap} = devices;
    await site.setOnline(false);
    await site.write(createTapRename(tap.id));
    server.accountsByToken.set('new-token', account);
    site.network.intercept = failRequests(401, request => request.token !== 'new-token');
    await site.setOnline(true);
    return devices;
  }

  it('expires the session, keeps the data and pauses', async () => {
    const {site} = await startExpired();
    site.network.requests.length = 0;

    site.store.dispatch(SyncActions.syncNow());
    await waitForSync(MAX_BACKOFF_MS);

    expect(selectIsSessionExpired(site.store.getState())).toBe(true);
    expect(site.status.waitingCount).toBe(1);
    expect(site.network.requests).toEqual([]);
  });

  it('resumes with the new token after sign-in', async () => {
    const {site, office, tap} = await startExpired();

    await signInAgain(site, 'new-token');

    expect(await office.loadRecord('tap', tap.id)).toMatchObject({label: 'Renamed'});
  });

  it('ignores a late 401 for the previous token', async () => {
    const {server, account, site} = await startSyncedDevices();
    server.accountsByToken.set('new-token', account);
    server.accountsByToken.delete(TEST_SESSION.token);
    server.switches.delayMs = 1000;
    site.store.dispatch(SyncActions.syncNow());
    await waitForSync(500);

    await signInAgain(site, 'new-token');

    expect(selectIsSessionExpired(site.store.getState())).toBe(false);
  });
});

describe('refused items', () => {
  function rejectRecord(id: string): Interceptor {
    return (request, forward) => {
      const record = getPushedRecords(request).find(candidate => candidate.id === id);
      if (record) {
        record.updatedAt = 'invalid';
      }
      return forward();
    };
  }

  async function startWithRefusedTap(createInterceptor = rejectRecord) {
    const devices = await startSyncedDevices({tapCount: 7});
    const {site, sample, tap} = devices;
    site.network.intercept = createInterceptor(tap.id);
    await site.write(...sample.taps.map(({id}) => createTapRename(id)));
    await waitForSync();
    return devices;
  }

  it.each([
    ['a rejected result', rejectRecord],
    ['status 422', (id: string) => failRequests(422, containsRecord(id))],
    ['status 413', (id: string) => failRequests(413, containsRecord(id))],
  ])('marks only the record that causes %s', async (_cause, createInterceptor) => {
    const {site, tap} = await startWithRefusedTap(createInterceptor);

    expect(site.status.waitingCount).toBe(1);
    expect(site.status.failedItems).toMatchObject([
      {id: tap.id, name: 'Renamed', locationName: 'Room 101', projectName: 'Care home Lindenhof'},
    ]);
  });

  it('marks the items when the server refuses every request', async () => {
    const {site} = await startWithRefusedTap(() => failRequests(422));

    expect(site.status.failedItems).toHaveLength(7);
  });

  it('does not send a marked record again, also after a restart', async () => {
    const {site} = await startWithRefusedTap();
    site.network.requests.length = 0;

    await site.restart();
    await waitForSync(MAX_BACKOFF_MS);

    expect(site.network.requests.filter(isBatch)).toEqual([]);
    expect(site.status.failedItems).toHaveLength(1);
  });

  it.each([
    [
      'a retry',
      (device: SyncDevice, id: string) =>
        device.store.dispatch(SyncActions.retryItem(getRecordKey({entity: 'tap', id}))),
    ],
    ['"Sync now"', (device: SyncDevice) => device.store.dispatch(SyncActions.syncNow())],
    ['an edit', (device: SyncDevice, id: string) => device.write(createTapRename(id, 'Corrected'))],
  ])('sends a marked record again after %s', async (_trigger, trigger) => {
    const {site, tap} = await startWithRefusedTap();
    site.network.intercept = forwardRequest;

    await trigger(site, tap.id);
    await waitForSync();

    expect(site.status).toMatchObject({waitingCount: 0, failedItems: []});
    expect(site.store.getState().sync.failuresByUserId).toEqual({[TEST_SESSION.userId]: {}});
  });

  it.each([
    ['keeps the marks on sign-out', SessionActions.ended(), [TEST_SESSION.userId]],
    ['drops the marks with the account', SessionActions.accountDeleted(TEST_SESSION), []],
  ])('%s', async (_title, action, expectedUserIds) => {
    const {site} = await startWithRefusedTap();

    site.store.dispatch(action);

    expect(Object.keys(site.store.getState().sync.failuresByUserId)).toEqual(expectedUserIds);
  });
});
