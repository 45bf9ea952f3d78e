import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import sumBy from 'lodash/sumBy';

import {createFormatter, formatRunTimes} from '../../App/Localization/Formatter';
import {buildReportData} from '../../App/Reports/ReportData';
import {layOutReport} from '../../App/Reports/ReportDocument';
import {printHtml} from '../../dev/preview/pdfPrintPlugin';
import {expect, getButton, navigateTo, openSignedIn, test} from '../browser/Preview';
import {
  drawThumbnails,
  findOverflows,
  readPdfPages,
  seedReportSample,
} from '../browser/ReportFiles';
import {
  buildMaximalSample,
  buildPhotos,
  buildReportSample,
  extractPageTexts,
  renderSampleHtml,
  type ReportSample,
} from '../support/ReportSamples';

// San Francisco is not available here. Roboto, widened by about 10 %, stands in for it.
const WIDE_FONT_CSS = 'p {letter-spacing: 0.05em}';

function buildLargeSample(): ReportSample {
  const sample = buildReportSample({tapCount: 240});
  return {...sample, photos: sample.taps.flatMap(tap => buildPhotos(tap, 1))};
}

async function generateAndShare(page: Page, sample: ReportSample) {
  await openSignedIn(page);
  await seedReportSample(page, sample);
  await navigateTo(page, 'Report', {projectId: sample.project.id});
  await getButton(page, 'Generate PDF').click();
  await expect(page.getByText('Up to date')).toBeVisible({timeout: 90_000});
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadPromise;
  const pages = await readPdfPages(await readFile(await download.path()));
  return {fileName: download.suggestedFilename(), pages};
}

test('the shared PDF of 240 taps holds every tap and photo on the planned pages', async ({
  page,
}) => {
  const sample = buildLargeSample();
  const {formatDecimal} = createFormatter('en');

  const {pages} = await generateAndShare(page, sample);

  const text = pages.map(pdfPage => pdfPage.text).join(' ');
  const missingRows = sample.runs
    .map((run, index) => {
      const statistics = [run.minC!, run.meanC!, run.maxC!].map(formatDecimal).join(' ');
      return `${sample.taps[index].label} ✓ Passed \\d+ Jan, ${formatRunTimes(run)} ${statistics}`;
    })
    .filter(row => !new RegExp(row).test(text));
  const pageCount = layOutReport(buildReportData(sample), 'en', null).pages.length;
  expect(missingRows).toEqual([]);
  expect(sumBy(pages, 'imageCount')).toBe(240);
  expect(pageCount).toBeGreaterThan(40);
  expect(pages).toEqual(
    Array.from({length: pageCount}, (_, index) =>
      expect.objectContaining({
        sizePt: [595, 842],
        text: expect.stringContaining(`Page ${index + 1} of ${pageCount}`),
      }),
    ),
  );
});

test('umlauts and markup in the texts reach the PDF as typed', async ({page}) => {
  const sample = buildReportSample({project: {name: 'Haus 3/4: "Süd"'}});
  sample.taps[0].notes = '<b>Größe</b> & </td>';

  const {fileName, pages} = await generateAndShare(page, sample);

  expect(fileName).toMatch(/^Disinfection report Haus 3-4 Süd [\d-]+\.pdf$/);
  expect(pages[0].text).toContain('Haus 3/4: "Süd"');
  expect(pages[1].text).toContain('Note: <b>Größe</b> & </td>');
});

test('no page of a 240-tap report overflows', async ({page}) => {
  const sample = buildLargeSample();
  const html = renderSampleHtml(sample, 'de', await drawThumbnails(page, sample));

  expect(await findOverflows(page, html)).toEqual([]);
});

for (const pattern of ['W', 'Ölabscheider Müll ', 'Trinkwassererwärmer', '0 8\n\n1\n', '水😀Ж']) {
  test(`texts of maximum length made of ${JSON.stringify(pattern)} fit`, async ({page}) => {
    const html = renderSampleHtml(buildMaximalSample(pattern), 'de');

    expect(await findOverflows(page, html)).toEqual([]);
    expect(await findOverflows(page, html, WIDE_FONT_CSS)).toEqual([]);
  });
}

// iOS lays the sheet out 743 px wide, then shrinks wider content to fit. Chromium does the same here.
test('each page takes one sheet when the printer has to shrink it', async ({browser}) => {
  const html = renderSampleHtml(buildMaximalSample('W'));

  const pdf = await printHtml(browser, html.replace('size: A4', 'size: 743px 1052px'));

  expect(await readPdfPages(pdf)).toHaveLength(extractPageTexts(html).length);
});
