import type {Page} from '@playwright/test';

import {createDelete} from '../../App/Models/RecordChange';
import {encodeRecord} from '../../App/Sync/WireFormat';
import {InMemoryAccount} from '../../dev/InMemoryApi/InMemoryAccount';
import {InMemoryApiServer} from '../../dev/InMemoryApi/InMemoryApiServer';
import {captureScreen} from '../browser/captureScreen';
import {
  expect,
  getButton,
  navigateTo,
  openSignedIn,
  seedProject,
  seedRecords,
  setOnline,
  test,
} from '../browser/Preview';
import {buildRecord} from '../contract/Records';
import {TEST_SESSION} from '../support/TestSession';

const LONG_NAME = 'Senioren- und Pflegezentrum Sankt Elisabeth am Wilhelmshöher Schlosspark';

/** Opens the app offline, with its sync requests routed to a server that has switches. */
async function openWithInMemoryServer(page: Page) {
  const server = new InMemoryApiServer();
  const account = new InMemoryAccount('', TEST_SESSION.userId);
  server.accountsByToken.set(TEST_SESSION.token, account);
  await page.routeWebSocket(/\/sync\/live/, () => undefined);
  await page.route(/\/sync\/(push|pull)/, async route => {
    const {pathname, search} = new URL(route.request().url());
    const response = await server.handleRequest({
      method: route.request().method(),
      url: pathname + search,
      token: TEST_SESSION.token,
      body: route.request().postDataJSON(),
    });
    await (response
      ? route.fulfill({status: response.status, json: response.body})
      : route.abort());
  });
  await openSignedIn(page);
  return {server, account};
}

test('the summary in Settings', async ({page, t}) => {
  const {server} = await openWithInMemoryServer(page);
  await seedProject(page, {tapCount: 12});
  await captureScreen(page, 'sync-offline-banner');
  await navigateTo(page, 'Settings');
  await captureScreen(page, 'sync-offline');

  await setOnline(page, true);
  await expect(page.getByText(t('syncSummary.phase.synced'))).toBeVisible();
  await captureScreen(page, 'sync-synced');

  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await getButton(page, t('syncSummary.syncNow')).click();
  await expect(page.getByText(t('syncSummary.clockAhead'))).toBeVisible();
  await captureScreen(page, 'sync-wrong-clock');

  await page.clock.setSystemTime(Date.now());
  await setOnline(page, true);
  await expect(page.getByText(t('syncSummary.clockAhead'))).toBeHidden();
  server.switches.forcedStatus = 503;
  await setOnline(page, true);
  await expect(page.getByText(t('syncSummary.phase.serverError'))).toBeVisible();
  await captureScreen(page, 'sync-server-error');
});

test('the first sync', async ({page, t}) => {
  const {server, account} = await openWithInMemoryServer(page);
  account.pushRecords(Array.from({length: 5000}, () => encodeRecord(buildRecord('tap'))));
  server.switches.delayMs = 2000;
  await setOnline(page, true);
  await expect(page.getByText(t('syncBanner.received', {count: 1000}))).toBeVisible();
  server.switches.delayMs = 6000;
  await captureScreen(page, 'sync-first');

  Object.assign(server.switches, {delayMs: 0, isOffline: true});
  await expect(page.getByText(t('syncBanner.incompleteTitle'))).toBeVisible();
  await captureScreen(page, 'sync-first-interrupted');
});

test('failed items and hidden runs', async ({page, t}) => {
  const {server} = await openWithInMemoryServer(page);
  await setOnline(page, true);
  await page.waitForFunction(() => window.preview.store.getState().sync.status.lastSyncAt);
  const {project} = await seedProject(page, {
    project: {name: LONG_NAME},
    tapCount: 1,
    statuses: ['passed'],
  });
  await seedRecords(page, [createDelete('project', project.id)]);
  server.switches.forcedStatus = 422;
  await setOnline(page, true);
  const failedItemsRow = getButton(page, t('syncSummary.failedItems', {count: 6}));
  await expect(failedItemsRow).toBeVisible();
  await page.waitForFunction(() => !window.preview.store.getState().sync.isSyncing);
  await captureScreen(page, 'sync-problems-banner');

  await navigateTo(page, 'Settings');
  await captureScreen(page, 'sync-problems-settings');

  await failedItemsRow.click();
  await captureScreen(page, 'sync-problems');
  await getButton(page, t('syncStatus.hidden.restore')).click();
  await captureScreen(page, 'sync-restore-project');
  await getButton(page, t('syncStatus.hidden.restore')).last().click();
  await expect(page.getByText(t('syncStatus.hidden.title'))).toBeHidden();
  await captureScreen(page, 'sync-failed-items');

  server.switches.forcedStatus = null;
  await getButton(page, t('syncStatus.failed.retryAll')).click();
  await expect(page.getByText(t('syncStatus.hidden.restored'))).not.toBeInViewport();
  await captureScreen(page, 'sync-no-problems');
});
