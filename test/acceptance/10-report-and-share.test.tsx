import {createFormatter} from '../../App/Localization/Formatter';
import {press} from '../support/Interactions';
import {openReportPage, THUMBNAIL_BYTES} from '../support/Pages/ReportPage';
import {buildPhotos, buildReportSample, extractPageTexts} from '../support/ReportSamples';

async function generateAndShare() {
  const sample = buildReportSample({statuses: ['passed', 'passed']});
  const page = await openReportPage({...sample, photos: buildPhotos(sample.taps[0], 1)});

  await press('Generate PDF');
  await press('Share');

  const {shareSheet, fileStore} = page.services;
  const html = String(fileStore.files.get(shareSheet.requests[0].path));
  return {sample, requests: shareSheet.requests, html};
}

describe('10. Report and share', () => {
  it.each([0, 1])('lists tap %i with its statistics', async tapIndex => {
    const {sample, html} = await generateAndShare();

    const {minC, meanC, maxC} = sample.runs[tapIndex];
    const statistics = [minC!, meanC!, maxC!].map(createFormatter('en').formatDecimal).join(' ');
    expect(extractPageTexts(html)[1]).toMatch(
      new RegExp(`${sample.taps[tapIndex].label} ✓ Passed 8 Jan, [\\d: –]+ ${statistics}`),
    );
  });

  it('embeds the photo', async () => {
    const {html} = await generateAndShare();

    expect(html).toContain(`src="data:image/jpeg;base64,${THUMBNAIL_BYTES.toString('base64')}"`);
  });

  it('opens the share sheet with a file name, a subject and the contacts', async () => {
    const {requests} = await generateAndShare();

    expect(requests).toEqual([
      {
        path: expect.stringMatching(/\/reports\/.+\.pdf$/),
        fileName: 'Disinfection report Care home Lindenhof 2027-01-12.pdf',
        subject: 'Thermal disinfection report: Care home Lindenhof',
        recipients: ['office@example.com'],
      },
    ]);
  });
});
