import type {Page} from '@playwright/test';

import {getDatabaseFileName} from '../../App/Database/UserDatabase';
import {createInsert, createUpdate} from '../../App/Models/RecordChange';
import type {Report} from '../../App/Models/Records';
import {RecordActions} from '../../App/Stores/Records/Actions';
import {PRINT_PATH} from '../../dev/preview/Services/BrowserPdfGenerator';
import {SAMPLE_START_MS} from '../../dev/SampleData/SampleProject';
import {captureScreen} from '../browser/captureScreen';
import {expect, getButton, navigateTo, openSignedIn, seedRecords, test} from '../browser/Preview';
import {seedReportSample} from '../browser/ReportFiles';
import {
  buildPhotos,
  buildReportSample,
  createSampleId,
  type ReportSample,
} from '../support/ReportSamples';
import {TEST_SESSION} from '../support/TestSession';

async function openReport(page: Page, sample: ReportSample) {
  await openSignedIn(page);
  await seedReportSample(page, sample);
  await navigateTo(page, 'Report', {projectId: sample.project.id});
}

async function waitForPages(page: Page) {
  const canvases = page.getByRole('document').last().locator('canvas');
  await expect(canvases.nth(1)).toHaveAttribute('data-rendered');
}

async function markPullIncomplete(page: Page) {
  await page.evaluate(
    async ({fileName, action}) => {
      const sql = await window.preview.sqlDriver.openDatabase(fileName);
      await sql.executeBatch([{sql: 'UPDATE syncState SET isPullIncomplete = 1'}]);
      window.preview.store.dispatch(action);
    },
    {
      fileName: getDatabaseFileName(TEST_SESSION.userId),
      action: RecordActions.written({projectId: null}),
    },
  );
}

function buildPulledReport(projectId: string): Report {
  return {
    id: createSampleId('pulled report'),
    projectId,
    createdAt: SAMPLE_START_MS,
    language: 'de',
    tapCount: 240,
    passedCount: 148,
    resultsHash: 'earlier results',
    remoteKey: 'report-key',
    fileUri: null,
  };
}

test('preview, generation, list and viewer', async ({page, t}) => {
  const sample = buildReportSample({tapCount: 12});
  const projectId = sample.project.id;
  sample.photos = buildPhotos(sample.taps[1], 2);
  await openReport(page, sample);
  await waitForPages(page);
  await captureScreen(page, 'report-01-preview');

  await page.getByRole('tab').last().click();
  await captureScreen(page, 'report-02-no-pdfs');

  const heldPrint = new Promise<() => Promise<void>>(resolve => {
    void page.route(PRINT_PATH, route => resolve(() => route.abort()), {times: 1});
  });
  await page.getByRole('tab').first().click();
  await getButton(page, t('report.generate')).click();
  const failPrint = await heldPrint;
  await waitForPages(page);
  await captureScreen(page, 'report-03-generating');

  await failPrint();
  await expect(page.getByText(t('report.generateFailed'))).toBeVisible();
  await captureScreen(page, 'report-04-failed');

  await seedRecords(page, [createInsert('report', buildPulledReport(projectId))]);
  await getButton(page, t('common.tryAgain')).click();
  await expect(page.getByText(t('report.current'))).toBeVisible();
  await captureScreen(page, 'report-05-pdfs');

  await page.getByText(t('report.notDownloaded')).click();
  await captureScreen(page, 'report-06-not-downloaded');

  await getButton(page, t('common.back')).click();
  await page.getByText(t('report.current')).click();
  await seedRecords(page, [createUpdate('tap', sample.taps[0].id, {notes: 'Aerator replaced'})]);
  await waitForPages(page);
  await captureScreen(page, 'report-07-viewer-outdated');

  await getButton(page, t('report.share')).click();
  await captureScreen(page, 'report-08-share-outdated');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();
  await seedRecords(page, [createUpdate('project', projectId, {status: 'archived'})]);
  await captureScreen(page, 'report-09-archived');
});

test('missing data and a failed preview', async ({page, t}) => {
  const sample = buildReportSample({tapCount: 240, statuses: ['passed', 'failed', 'skipped']});
  sample.photos = buildPhotos(sample.taps[0], 3).map(photo => ({...photo, localUri: null}));
  await page.route(PRINT_PATH, route => route.abort(), {times: 1});
  await openReport(page, {...sample, profile: null});
  await expect(page.getByText(t('report.preview.errorTitle'))).toBeVisible();
  await captureScreen(page, 'report-10-preview-failed');

  await getButton(page, t('common.tryAgain')).click();
  await waitForPages(page);
  await captureScreen(page, 'report-11-missing-data');

  await getButton(page, t('report.generate')).click();
  await expect(getButton(page, t('report.missing.confirm'))).toBeVisible();
  await captureScreen(page, 'report-12-confirm-missing');

  await getButton(page, t('common.cancel')).click();
  await markPullIncomplete(page);
  await expect(getButton(page, t('report.generate'))).toBeDisabled();
  await captureScreen(page, 'report-13-pull-incomplete');
});
