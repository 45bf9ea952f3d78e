import {fireEvent, screen} from '@testing-library/react-native';

import {createUpdate} from '../../App/Models/RecordChange';
import {FakePdfView} from '../support/Fakes/FakePdf';
import {advanceTime, press} from '../support/Interactions';
import {openReportPage} from '../support/Pages/ReportPage';
import {applyPulledChanges} from '../support/PulledChanges';

const REPORT_ROW = /2 of 2 taps passed/;

async function openWithReport() {
  const page = await openReportPage();
  await press('Generate PDF');
  const [report] = await page.loadReports();
  return {...page, report};
}

async function openWithOutdatedReport() {
  const page = await openWithReport();
  await applyPulledChanges(page, [createUpdate('run', page.sample.runs[0].id, {deleted: true})]);
  return page;
}

describe('saved PDFs', () => {
  it('has an empty state and nothing to share at first', async () => {
    await openReportPage();

    await press('PDFs (0)', 'tab');

    expect(screen.getByText('No PDFs yet')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  });

  it('lists a PDF with its date, counts, language and state', async () => {
    await openWithReport();

    const name = /^12 Jan 2027, \d\d:\d\d, 2 of 2 taps passed, English, Up to date$/;
    expect(screen.getByRole('button', {name})).toBeVisible();
  });

  it('opens a PDF after the document directory has moved', async () => {
    const page = await openWithReport();
    page.services.fileStore.documentUri = 'file:///moved';
    await applyPulledChanges(page, []);

    await press(REPORT_ROW);

    expect(page.getViewedPages(/^PDF of/)[0]).toContain('Report of 12 Jan 2027');
  });

  it('says so when the viewer cannot draw the file', async () => {
    await openWithReport();
    await press(REPORT_ROW);

    fireEvent(screen.UNSAFE_getByType(FakePdfView), 'error', new Error('damaged file'));

    expect(screen.getByText('The PDF could not be opened')).toBeVisible();
  });

  it('explains a PDF that is not downloaded yet', async () => {
    const page = await openWithReport();
    await applyPulledChanges(page, [createUpdate('report', page.report.id, {fileUri: null})]);

    await press(REPORT_ROW);

    expect(screen.getByText(/It opens here once sync has downloaded it/)).toBeVisible();
  });

  it('opens and shares the PDF of an archived project', async () => {
    const page = await openWithReport();
    await applyPulledChanges(page, [
      createUpdate('project', page.sample.project.id, {status: 'archived'}),
    ]);

    await press(REPORT_ROW);
    await press('Share');

    expect(page.services.shareSheet.requests).toMatchObject([{path: page.report.fileUri}]);
  });
});

describe('Share', () => {
  it('prefers the newest PDF in the chosen language', async () => {
    const page = await openWithReport();
    await advanceTime(60_000);
    await press('Preview', 'tab');
    await press('Deutsch', 'radio');
    await press('Generate PDF');
    await press('Preview', 'tab');

    await press('English', 'radio');
    await press('Share');

    expect(page.services.shareSheet.requests).toMatchObject([{path: page.report.fileUri}]);
  });

  it('shares an outdated PDF after confirmation', async () => {
    const page = await openWithOutdatedReport();

    await press(/^Share the PDF of/);
    await press('Share anyway');
    await advanceTime(1000);

    expect(page.services.shareSheet.requests).toHaveLength(1);
  });

  it('does not share an outdated PDF when the user cancels', async () => {
    const page = await openWithOutdatedReport();

    await press('Share');
    await press('Cancel');
    await advanceTime(1000);

    expect(page.services.shareSheet.requests).toEqual([]);
  });

  it('says so when the sheet cannot open', async () => {
    const page = await openWithReport();
    page.services.shareSheet.isFailing = true;

    await press('Share');

    expect(page.store.getState().notice.latest?.messageKey).toBe('report.shareFailed');
  });
});
