import {randomUUID} from 'node:crypto';

import {getLogoPath, getReportPath, getThumbnailPath} from '../../../App/Models/MediaPaths';
import {createDelete, createInsert, createUpdate} from '../../../App/Models/RecordChange';
import {SyncActions} from '../../../App/Stores/Sync/Actions';
import {MAX_BACKOFF_MS} from '../../../App/Sync/Backoff';
import {forwardRequest} from '../../support/Fakes/FakeNetwork';
import {waitForSync, type SyncDevice} from '../../support/SyncDevice';
import {
  addPhoto,
  buildRun,
  failRequests,
  interruptOnce,
  isDownload,
  isUpload,
  startSyncedDevices,
  installFakeTimers,
} from '../../support/SyncScenarios';
import {TEST_SESSION} from '../../support/TestSession';

const {userId} = TEST_SESSION;

function readFile(device: SyncDevice, path?: string | null) {
  return device.services.fileStore.files.get(path ?? '')?.toString();
}

installFakeTimers();

describe('photos', () => {
  it('arrive with their file and a thumbnail', async () => {
    const {site, office, tap} = await startSyncedDevices();

    const {id, localUri} = await addPhoto(site, tap.id, 'photo bytes');
    await waitForSync();

    expect(await office.loadRecord('photo', id)).toMatchObject({localUri, uploadState: 'done'});
    expect(readFile(office, localUri)).toBe('photo bytes');
    expect(office.services.imageProcessor.optionsByPath.get(getThumbnailPath(localUri))).toEqual({
      maxSidePx: 320,
      format: 'jpeg',
      quality: 0.6,
    });
  });

  it('keep their file when their own push comes back', async () => {
    const {site, tap} = await startSyncedDevices();

    const {id, localUri} = await addPhoto(site, tap.id);
    await waitForSync();

    expect(await site.loadRecord('photo', id)).toMatchObject({localUri, uploadState: 'done'});
    expect(site.network.requests.filter(isDownload)).toEqual([]);
  });

  it('are stored once when the response to the upload is lost eight times', async () => {
    const {account, site, tap} = await startSyncedDevices();
    let lostCount = 0;
    site.network.intercept = async (request, forward) => {
      const response = await forward();
      return isUpload(request) && ++lostCount <= 8 ? null : response;
    };

    await addPhoto(site, tap.id);
    await waitForSync(8 * MAX_BACKOFF_MS);

    expect(site.network.requests.filter(isUpload)).toHaveLength(9);
    expect(account.files.size).toBe(1);
    expect(account.records.filter(record => record.entity === 'photo')).toHaveLength(1);
  });

  it('wait for their upload without holding back a run', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = (request, forward) =>
      isUpload(request) ? new Promise(() => undefined) : forward();
    const photo = await addPhoto(site, tap.id);
    await waitForSync(2000);

    await site.write(createInsert('run', buildRun(tap.id, 'passed')));
    await waitForSync(2000);

    expect(await office.loadTapStatus(tap)).toBe('passed');
    expect(await office.loadRecord('photo', photo.id)).toBeNull();
  });

  it('are not held back by another photo whose upload keeps failing', async () => {
    const {site, office, tap} = await startSyncedDevices();
    site.network.intercept = failRequests(500, request => String(request.body) === 'failing');
    const photo = await addPhoto(site, tap.id);
    await waitForSync(1);
    await addPhoto(site, tap.id, 'failing');

    await waitForSync();

    expect(await office.loadRecord('photo', photo.id)).not.toBeNull();
  });

  it.each([
    [413, 'fileTooLarge'],
    [415, 'uploadFailed'],
  ])('are marked when the upload gets status %d', async (status, reason) => {
    const {site, tap} = await startSyncedDevices();
    site.network.intercept = failRequests(status, isUpload);

    const {id} = await addPhoto(site, tap.id);
    await waitForSync(MAX_BACKOFF_MS);

    expect(site.status.failedItems).toMatchObject([{id, reason, name: 'Washbasin'}]);
    expect(await site.loadRecord('photo', id)).toMatchObject({uploadState: 'error'});
    expect(site.network.requests.filter(isUpload)).toHaveLength(1);
  });

  it('are marked when their file is missing', async () => {
    const {site, tap} = await startSyncedDevices();

    const {localUri} = await addPhoto(site, tap.id);
    site.services.fileStore.files.delete(localUri);
    await waitForSync();

    expect(site.status.failedItems).toMatchObject([{reason: 'fileMissing'}]);
  });

  it('are downloaded after a refusal once the user retries', async () => {
    const {site, office, tap} = await startSyncedDevices();
    office.network.intercept = failRequests(404, isDownload);
    const {localUri} = await addPhoto(site, tap.id, 'photo bytes');
    await waitForSync();
    const {failedItems} = office.status;

    office.network.intercept = forwardRequest;
    office.store.dispatch(SyncActions.syncNow());
    await waitForSync();

    expect(failedItems).toMatchObject([{reason: 'downloadFailed'}]);
    expect(readFile(office, localUri)).toBe('photo bytes');
  });

  it('lose their files on every device once the deletion is synced', async () => {
    const {site, office, tap} = await startSyncedDevices();
    const {id} = await addPhoto(site, tap.id);
    await waitForSync();
    await site.setOnline(false);
    await site.write(createDelete('photo', id));
    await waitForSync();
    const offlineFileCount = site.services.fileStore.files.size;

    await site.setOnline(true);

    expect(offlineFileCount).toBe(1);
    expect(site.services.fileStore.files.size + office.services.fileStore.files.size).toBe(0);
  });

  it('are never uploaded when they were deleted first', async () => {
    const {account, site, tap} = await startSyncedDevices();

    const {id} = await addPhoto(site, tap.id);
    await site.write(createDelete('photo', id));
    await waitForSync();

    expect(account.files.size).toBe(0);
    expect(site.status.waitingCount).toBe(0);
  });
});

it("delivers an archived project's report with its PDF", async () => {
  const {site, office, sample} = await startSyncedDevices({project: {status: 'archived'}});
  const id = randomUUID();
  const fileUri = getReportPath(userId, id);
  site.services.fileStore.files.set(fileUri, Buffer.from('%PDF'));
  const counts = {tapCount: 2, passedCount: 2, resultsHash: 'hash'};
  const report = {id, projectId: sample.project.id, createdAt: Date.now(), fileUri, ...counts};

  await site.write(createInsert('report', {...report, language: 'de', remoteKey: null}));
  await waitForSync();

  expect(await office.loadRecord('report', id)).toMatchObject(report);
  expect(readFile(office, fileUri)).toBe('%PDF');
});

describe('the logo', () => {
  function setLogo(device: SyncDevice, content: string) {
    const logoUri = getLogoPath(userId, randomUUID());
    device.services.fileStore.files.set(logoUri, Buffer.from(content));
    return device.write(createUpdate('profile', userId, {logoUri, logoKey: null}));
  }

  async function readLogo(device: SyncDevice) {
    return readFile(device, (await device.loadRecord('profile', userId))?.logoUri);
  }

  async function startWithLogo() {
    const devices = await startSyncedDevices();
    const profile = {id: userId, displayName: '', company: '', logoKey: null, logoUri: null};
    await devices.office.write(createInsert('profile', profile));
    await setLogo(devices.office, 'first');
    await waitForSync();
    return devices;
  }

  it('is replaced on the other device', async () => {
    const {site, office} = await startWithLogo();

    await setLogo(office, 'second');
    await waitForSync();

    expect(await readLogo(site)).toBe('second');
  });

  it('is removed on the other device', async () => {
    const {site, office} = await startWithLogo();

    await office.write(createUpdate('profile', userId, {logoUri: null, logoKey: null}));
    await waitForSync();

    expect(await site.loadRecord('profile', userId)).toMatchObject({logoUri: null});
  });

  it('is not downloaded again when only the company changes', async () => {
    const {site, office} = await startWithLogo();

    await office.write(createUpdate('profile', userId, {company: 'Plumbing Ltd'}));
    await waitForSync();

    expect(await readLogo(site)).toBe('first');
    expect(site.network.requests.filter(isDownload)).toHaveLength(1);
  });

  it.each([
    ['upload', 'office', isUpload],
    ['download', 'site', isDownload],
  ] as const)('is the one chosen during the %s of another', async (_step, name, isTransfer) => {
    const devices = await startWithLogo();
    const device = devices[name];
    device.network.intercept = interruptOnce(isTransfer, () => setLogo(device, 'third'));

    await setLogo(devices.office, 'second');
    await waitForSync();

    expect([await readLogo(devices.site), await readLogo(devices.office)]).toEqual([
      'third',
      'third',
    ]);
  });
});
