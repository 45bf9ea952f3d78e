import {act, screen} from '@testing-library/react-native';

import {getReportPath, getThumbnailPath} from '../../App/Models/MediaPaths';
import {createUpdate} from '../../App/Models/RecordChange';
import {advanceTime, press} from '../support/Interactions';
import {openReportPage} from '../support/Pages/ReportPage';
import {applyPulledChanges, markPullIncomplete} from '../support/PulledChanges';
import {buildPhotos, buildReportSample, SAMPLE_PROFILE} from '../support/ReportSamples';
import {createTestDevice, TEST_NOW_MS} from '../support/TestApp';
import {TEST_SESSION} from '../support/TestSession';

function buildSampleWithPulledPhoto() {
  const sample = buildReportSample();
  const [photo] = buildPhotos(sample.taps[0], 1);
  return {...sample, photos: [{...photo, remoteKey: 'photo-key', localUri: null}]};
}

describe('Generate PDF', () => {
  it('stores a report in the chosen language for sync to upload', async () => {
    const page = await openReportPage(buildReportSample({statuses: ['passed', 'failed']}));

    await press('Deutsch', 'radio');
    await press('Generate PDF');

    const [report] = await page.loadReports();
    expect(report).toMatchObject({
      createdAt: TEST_NOW_MS,
      language: 'de',
      tapCount: 2,
      passedCount: 1,
      remoteKey: null,
      fileUri: getReportPath(TEST_SESSION.userId, report.id),
    });
  });

  it('leaves a completed project completed', async () => {
    const page = await openReportPage(buildReportSample({project: {status: 'completed'}}));

    await press('Generate PDF');

    expect(page.store.getState().openProject.contents?.project.status).toBe('completed');
  });

  it('shows progress and blocks a second press, also after reopening the screen', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.durationMs = 5000;
    await press('Generate PDF');

    act(() => page.navigationRef.goBack());
    await page.navigateTo('Report', {projectId: page.sample.project.id});

    expect(screen.getByText('Creating 2 pages…')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Generate PDF'})).toBeDisabled();
  });

  it('shows a failure and saves on retry', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.isFailing = true;
    await press('Generate PDF');
    expect(screen.getByText(/The PDF could not be created/)).toBeVisible();

    page.services.pdfGenerator.isFailing = false;
    await press('Try again');

    expect(await page.loadReports()).toHaveLength(1);
  });

  it('deletes the file when its record cannot be written', async () => {
    const page = await openReportPage();
    page.services.sqlDriver.isStorageFull = true;

    await press('Generate PDF');

    expect(page.listPdfPaths().filter(path => path.includes('/reports/'))).toEqual([]);
  });

  it('marks the PDF as outdated when the results change during the print', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.durationMs = 1000;
    await press('Generate PDF');

    await applyPulledChanges(page, [createUpdate('run', page.sample.runs[0].id, {deleted: true})]);
    await advanceTime(1000);

    expect(screen.getByText('Outdated')).toBeVisible();
  });

  it('waits and says why while a pull is incomplete', async () => {
    const device = await createTestDevice();
    await markPullIncomplete(device.database);

    await openReportPage(buildReportSample(), device);

    expect(screen.getByRole('button', {name: 'Generate PDF'})).toBeDisabled();
    expect(screen.getByText(/Results are still being downloaded/)).toBeVisible();
  });

  it('saves nothing when a pull begins just before the press', async () => {
    const page = await openReportPage();
    await markPullIncomplete(page.database);

    await press('Generate PDF');

    expect(await page.loadReports()).toEqual([]);
  });

  it('is replaced by a hint in an archived project', async () => {
    await openReportPage(buildReportSample({project: {status: 'archived'}}));

    expect(screen.queryByRole('button', {name: 'Generate PDF'})).toBeNull();
    expect(screen.getByText(/Unarchive it to generate a new PDF/)).toBeVisible();
  });
});

describe('the notice about a saved PDF', () => {
  it('is left out while the Report screen is open', async () => {
    const page = await openReportPage();

    await press('Generate PDF');

    expect(page.store.getState().notice.latest).toBeNull();
  });

  it('is shown when the user has left the Report screen', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.durationMs = 1000;
    await press('Generate PDF');

    await press('Back');
    await advanceTime(1000);

    expect(page.store.getState().notice.latest?.messageKey).toBe('report.generated');
  });
});

describe('a profile without name and company', () => {
  it.each([
    ['Generate anyway', 1],
    ['Cancel', 0],
  ])('asks first, and after %s has saved %d PDFs', async (answer, reportCount) => {
    const page = await openReportPage({...buildReportSample(), profile: null});

    await press('Generate PDF');
    await press(answer);

    expect(await page.loadReports()).toHaveLength(reportCount);
  });

  it('shares one question with the missing images', async () => {
    await openReportPage({...buildSampleWithPulledPhoto(), profile: null});

    await press('Generate PDF');

    expect(screen.getByText(/no name and no company.+1 photo is not/s)).toBeOnTheScreen();
  });
});

describe('missing images', () => {
  it('names a photo that is not downloaded before any press', async () => {
    await openReportPage(buildSampleWithPulledPhoto());

    expect(screen.getByText('1 photo is not on this phone yet.')).toBeVisible();
  });

  it('names a logo that is not downloaded', async () => {
    await openReportPage({...buildReportSample(), profile: {...SAMPLE_PROFILE, logoKey: 'key'}});

    expect(screen.getByText('Your logo is not on this phone yet.')).toBeVisible();
  });

  it('saves nothing when the user cancels', async () => {
    const page = await openReportPage(buildSampleWithPulledPhoto());

    await press('Generate PDF');
    await press('Cancel');

    expect(await page.loadReports()).toEqual([]);
  });

  it('prints a placeholder when the user generates anyway', async () => {
    const page = await openReportPage(buildSampleWithPulledPhoto());

    await press('Generate PDF');
    await press('Generate anyway');
    await press(/2 of 2 taps passed/);

    expect(page.getViewedPages(/^PDF of/)[1]).toContain('Photo missing');
  });

  it('also asks when a thumbnail file is unreadable', async () => {
    const sample = buildReportSample();
    const photos = buildPhotos(sample.taps[0], 1);
    const page = await openReportPage({...sample, photos});
    page.services.fileStore.files.delete(getThumbnailPath(photos[0].localUri!));

    await press('Generate PDF');

    expect(screen.getByText('Generate with images missing?')).toBeOnTheScreen();
  });
});
