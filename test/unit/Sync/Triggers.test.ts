import {SessionActions} from '../../../App/Stores/Session/Actions';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {MAX_BACKOFF_MS} from '../../../App/Sync/Backoff';
import {waitForSync, type SyncDevice} from '../../support/SyncDevice';
import {
  createTapRename,
  installFakeTimers,
  isBatch,
  isPull,
  startSyncedDevices,
} from '../../support/SyncScenarios';

installFakeTimers();

describe('triggers', () => {
  it.each([
    ['a start', (device: SyncDevice) => device.restart()],
    ['a reconnect', (device: SyncDevice) => device.services.phone.setOnline(true)],
    ['a return to the app', (device: SyncDevice) => device.services.phone.setForeground(true)],
    ['"Sync now"', (device: SyncDevice) => device.store.dispatch(SyncActions.syncNow())],
  ])('pulls at once after %s', async (_trigger, trigger) => {
    const {site} = await startSyncedDevices();
    site.network.isWebSocketBlocked = true;

    await trigger(site);
    await waitForSync(0);

    expect(site.network.requests.some(isPull)).toBe(true);
  });

  it('sends no request while nothing happens', async () => {
    const {site} = await startSyncedDevices();

    await waitForSync(10 * 60_000);

    expect(site.network.requests).toEqual([]);
  });

  it('sends writes in quick succession as one batch', async () => {
    const {site, sample} = await startSyncedDevices({tapCount: 4});

    for (const {id} of sample.taps) {
      await site.write(createTapRename(id));
      await waitForSync(200);
    }
    await waitForSync();

    expect(site.network.requests.filter(isBatch)).toHaveLength(1);
  });

  it('runs one sync at a time', async () => {
    const {server, site} = await startSyncedDevices();
    server.switches.delayMs = 5000;

    for (let count = 0; count < 4; count += 1) {
      site.store.dispatch(SyncActions.syncNow());
      await waitForSync(1000);
    }

    expect(site.network.requests).toHaveLength(1);
  });

  it('stops on sign-out', async () => {
    const {site, tap} = await startSyncedDevices();
    await site.write(createTapRename(tap.id));

    site.store.dispatch(SessionActions.signOut(undefined, () => undefined));
    await waitForSync(MAX_BACKOFF_MS);

    expect(site.network.requests).toEqual([]);
    expect(site.network.openSocketCount).toBe(0);
  });
});

describe('the live socket', () => {
  it.each(['setOnline', 'setForeground'] as const)('follows %s', async method => {
    const {site} = await startSyncedDevices();

    site.services.phone[method](false);
    const countWhileOff = site.network.openSocketCount;
    site.services.phone[method](true);

    expect([countWhileOff, site.network.openSocketCount]).toEqual([0, 1]);
  });

  it('reconnects by itself', async () => {
    const {site} = await startSyncedDevices();
    site.network.isWebSocketBlocked = true;
    await site.setOnline(true);

    site.network.isWebSocketBlocked = false;
    await waitForSync(MAX_BACKOFF_MS);

    expect(site.network.openSocketCount).toBe(1);
  });

  it('is replaced by polling where WebSockets are blocked', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.isWebSocketBlocked = true;
    await site.setOnline(true);

    await office.write(createTapRename(tap.id));
    await waitForSync(MAX_BACKOFF_MS);

    expect(await site.loadRecord('tap', tap.id)).toMatchObject({label: 'Renamed'});
  });
});
