import {act, fireEvent, screen} from '@testing-library/react-native';

import {createUpdate} from '../../App/Models/RecordChange';
import {MAX_PREVIEW_PAGE_COUNT} from '../../App/Sagas/ReportPreviewSaga';
import {FakePhone} from '../../dev/Fakes/FakePhone';
import {FakePdfView} from '../support/Fakes/FakePdf';
import {advanceTime, press} from '../support/Interactions';
import {openReportPage} from '../support/Pages/ReportPage';
import {applyPulledChanges} from '../support/PulledChanges';
import {buildReportSample} from '../support/ReportSamples';
import {createTestDevice} from '../support/TestApp';
import {TEST_SESSION} from '../support/TestSession';

describe('report preview', () => {
  it('shows the pages without saving a report', async () => {
    const page = await openReportPage();

    expect(page.getViewedPages()[0]).toContain('Every tap met the criterion');
    expect(await page.loadReports()).toEqual([]);
  });

  it("starts in the app's language", async () => {
    const device = await createTestDevice({phone: new FakePhone(['de'])});

    const page = await openReportPage(buildReportSample(), device);

    expect(page.getViewedPages('Vorschau des Protokolls')[0]).toContain('Desinfektionsprotokoll');
  });

  it('follows the chosen language', async () => {
    const page = await openReportPage();

    await press('Deutsch', 'radio');

    expect(page.getViewedPages()[0]).toContain('Desinfektionsprotokoll');
  });

  it('never shows a print that finishes after the language has changed', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.durationMs = 1000;

    await press('Deutsch', 'radio');
    await press('English', 'radio');
    await advanceTime(1000);

    expect(screen.getByText('Preparing the preview…')).toBeVisible();
  });

  it('prints only the first pages of a large project and says so', async () => {
    const page = await openReportPage(buildReportSample({tapCount: 240, statuses: []}));

    expect(page.getViewedPages()).toHaveLength(MAX_PREVIEW_PAGE_COUNT);
    expect(screen.getByText(/^First 5 of \d\d pages$/)).toBeVisible();
  });

  it('shows a pulled change', async () => {
    const page = await openReportPage();

    await applyPulledChanges(page, [
      createUpdate('tap', page.sample.taps[0].id, {label: 'Basin left'}),
    ]);

    expect(page.getViewedPages()[1]).toContain('Basin left');
  });

  it('does not print again after a pull that leaves the pages unchanged', async () => {
    const page = await openReportPage();

    await applyPulledChanges(page, []);

    expect(page.services.pdfGenerator.printCount).toBe(1);
  });

  it('recovers from a failed print', async () => {
    const device = await createTestDevice();
    device.services.pdfGenerator.isFailing = true;
    const page = await openReportPage(buildReportSample(), device);
    device.services.pdfGenerator.isFailing = false;

    await press('Try again');

    expect(page.getViewedPages()).toHaveLength(2);
  });

  it('says so when the view cannot draw the file', async () => {
    await openReportPage();

    fireEvent(screen.UNSAFE_getByType(FakePdfView), 'error', new Error('damaged file'));

    expect(screen.getByText('No preview')).toBeVisible();
  });

  it('points to the profile editor while the company is empty', async () => {
    const page = await openReportPage({...buildReportSample(), profile: null});

    await press('Add your name and company');

    expect(page.navigationRef.getCurrentRoute()?.name).toBe('ProfileEditor');
  });
});

describe('preview files', () => {
  it('keeps one file when the preview is replaced', async () => {
    const page = await openReportPage();

    await press('Deutsch', 'radio');

    expect(page.listPdfPaths()).toHaveLength(1);
  });

  it('leaves no file when the screen closes during a print', async () => {
    const page = await openReportPage();
    page.services.pdfGenerator.durationMs = 1000;
    await press('Deutsch', 'radio');

    act(() => page.navigationRef.goBack());
    await advanceTime(1000);

    expect([...page.listPdfPaths(), ...page.services.fileStore.temporaryFiles.keys()]).toEqual([]);
  });

  it('deletes the file that a killed app left behind', async () => {
    const device = await createTestDevice();
    const path = `users/${TEST_SESSION.userId}/report-preview/earlier.pdf`;
    device.services.fileStore.files.set(path, Buffer.from(''));

    const page = await openReportPage(buildReportSample(), device);

    expect(page.listPdfPaths()).not.toContain(path);
  });
});
