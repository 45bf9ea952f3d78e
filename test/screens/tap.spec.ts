import type {Page} from '@playwright/test';

import {createInsert, createDelete, createUpdate} from '../../App/Models/RecordChange';
import type {Tap} from '../../App/Models/Records';
import {SAMPLE_START_MS, type SampleOptions} from '../../dev/SampleData/SampleProject';
import {buildSampleRun} from '../../dev/SampleData/SampleRuns';
import {captureScreen} from '../browser/captureScreen';
import {
  getButton,
  navigateTo,
  openSignedIn,
  seedProject,
  seedRecords,
  test,
} from '../browser/Preview';

async function seedTap(page: Page, options?: SampleOptions) {
  await openSignedIn(page);
  return (await seedProject(page, options)).taps[0] as Tap;
}

function scrollToTop(page: Page, text: string) {
  return page.getByText(text, {exact: true}).evaluate(element => element.scrollIntoView());
}

test('new tap and location picker', async ({page, t}) => {
  const {projectId, locationId} = await seedTap(page, {tapCount: 2000});
  await navigateTo(page, 'TapEditor', {projectId, locationId});
  await captureScreen(page, 'tap-01-new');

  await getButton(page, new RegExp(`^${t('tapEditor.location')}: `)).click();
  await captureScreen(page, 'tap-02-location-picker');

  await page.getByLabel(t('locationPicker.search')).fill('Sauna');
  await captureScreen(page, 'tap-03-location-no-match');
});

test('stored tap with photos and history', async ({page, t}) => {
  const {projectId, id: tapId} = await seedTap(page, {statuses: ['failed']});
  const skippedAt = SAMPLE_START_MS + 600_000;
  const retry = {id: 'retry', tapId, attemptNo: 2, startedWaitAt: skippedAt + 600_000};
  await seedRecords(page, [
    createUpdate('tap', tapId, {
      label: 'Washbasin left in the accessible bathroom',
      notes: 'Thermostatic mixer bypassed for the run.',
    }),
    createInsert('skip', {
      id: 'skip',
      tapId,
      note: 'No access',
      skippedAt,
      sortTimestamp: skippedAt,
    }),
    createInsert('run', buildSampleRun({...retry, isSimulated: false, result: 'passed'})),
    createInsert('photo', {
      id: 'pulled',
      tapId,
      takenAt: SAMPLE_START_MS,
      remoteKey: 'key',
      localUri: null,
      uploadState: 'done',
    }),
  ]);
  await navigateTo(page, 'TapEditor', {projectId, tapId});
  await captureScreen(page, 'tap-04-stored');

  await getButton(page, t('photos.add')).click();
  await captureScreen(page, 'tap-05-camera');
  await getButton(page, t('camera.shutter')).click();
  await captureScreen(page, 'tap-06-camera-review');
  await getButton(page, t('camera.use')).click();

  const newPhoto = getButton(page, t('photos.position', {number: 2, total: 2}));
  await newPhoto.waitFor();
  await scrollToTop(page, t('photos.title'));
  await captureScreen(page, 'tap-07-photos');
  await scrollToTop(page, 'No access');
  await captureScreen(page, 'tap-08-history');

  await newPhoto.click();
  await captureScreen(page, 'tap-09-viewer');
  await getButton(page, t('photos.previous')).click();
  await captureScreen(page, 'tap-10-viewer-not-downloaded');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('tapEditor.delete')).click();
  await captureScreen(page, 'tap-11-delete');
});

test('denied camera, archived project and deleted tap', async ({page, t}) => {
  const {projectId, id: tapId} = await seedTap(page);
  await navigateTo(page, 'TapEditor', {projectId, tapId});
  await page.evaluate(() => {
    window.preview.photoSource.cameraPermission = 'blocked';
  });
  await getButton(page, t('photos.add')).click();
  await captureScreen(page, 'tap-12-camera-denied');
  await getButton(page, t('common.close')).click();

  await seedRecords(page, [createUpdate('project', projectId, {status: 'archived'})]);
  await captureScreen(page, 'tap-13-archived');

  await seedRecords(page, [createDelete('tap', tapId)]);
  await captureScreen(page, 'tap-14-deleted');
});
