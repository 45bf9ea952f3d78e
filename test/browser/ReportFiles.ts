import type {Page} from '@playwright/test';
import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

import {getThumbnailPath, THUMBNAIL_MAX_SIDE_PX} from '../../App/Models/MediaPaths';
import {createReportInserts, type ReportSample} from '../support/ReportSamples';
import {seedRecords} from './Preview';

/** Draws a tiled wall with sensor noise. The JPEGs all differ, and are as large as real thumbnails. */
export async function drawThumbnails(page: Page, sample: ReportSample) {
  const paths = sample.photos.flatMap(({localUri}) => (localUri ? getThumbnailPath(localUri) : []));
  const entries = await page.evaluate(
    ([imagePaths, longSidePx]) =>
      imagePaths.map((path, index): [string, string] => {
        const sides = [longSidePx, longSidePx * 0.75];
        const [width, height] = index % 3 === 1 ? sides.reverse() : sides;
        const canvas = Object.assign(document.createElement('canvas'), {width, height});
        const context = canvas.getContext('2d', {willReadFrequently: true})!;
        context.fillStyle = '#8A979C';
        context.fillRect(0, 0, width, height);
        context.fillStyle = `hsl(${index * 47} 25% 82%)`;
        for (let tile = 0; tile < 64; tile += 1) {
          context.fillRect((tile % 8) * 44, Math.floor(tile / 8) * 44, 41, 41);
        }
        context.fillStyle = '#44565E';
        context.font = '64px sans-serif';
        context.fillText(String(index + 1), 24, 80);
        const image = context.getImageData(0, 0, width, height);
        for (let offset = 1; offset < image.data.length; offset += 4) {
          image.data[offset] += Math.sin(offset * offset + index) * 14;
        }
        context.putImageData(image, 0, 0);
        return [path, canvas.toDataURL('image/jpeg', 0.6).split(',')[1]];
      }),
    [paths, THUMBNAIL_MAX_SIDE_PX] as const,
  );
  return new Map(entries);
}

/** Writes the sample's records and thumbnails into the open app. */
export async function seedReportSample(page: Page, sample: ReportSample) {
  await page.evaluate(
    async entries => {
      for (const [path, base64] of entries) {
        await window.preview.fileStore.importFile(`data:image/jpeg;base64,${base64}`, path);
      }
    },
    [...(await drawThumbnails(page, sample))],
  );
  await seedRecords(page, createReportInserts(sample));
}

export async function readPdfPages(bytes: Buffer) {
  const pdf = await getDocument({data: new Uint8Array(bytes), verbosity: 0}).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const {items} = await page.getTextContent();
    const {fnArray} = await page.getOperatorList();
    const text = items.map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pages.push({
      text: text.join('').replace(/\s+/g, ' '),
      imageCount: fnArray.filter(operator => operator === OPS.paintImageXObject).length,
      sizePt: page.view.slice(2).map(Math.round),
    });
  }
  await pdf.destroy();
  return pages;
}

/** Lays out `html` and lists each text wider than its cell and each element that reaches the footer. */
export async function findOverflows(page: Page, html: string, extraCss = '') {
  await page.setContent(html.replace('</style>', `${extraCss}</style>`));
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('.page')).flatMap((section, index) => {
      const footerTop = section.querySelector('footer')!.getBoundingClientRect().top;
      const tooWide = Array.from(section.querySelectorAll('p, .row')).filter(
        element => element.scrollWidth > element.clientWidth,
      );
      const tooLow = Array.from(section.querySelectorAll(':scope > div, :scope > div *')).filter(
        element => element.getBoundingClientRect().bottom > footerTop,
      );
      return [...tooWide, ...tooLow].map(element => `page ${index + 1}: ${element.textContent}`);
    }),
  );
}
