import escape from 'lodash/escape';

import type {Language} from '../Models/Records';
import {
  createRow,
  createText,
  createTruncatedText,
  renderBoxes,
  type Box,
  type Paragraph,
  type ReportAssets,
} from './Layout/Boxes';
import {paginateBlocks, type Page} from './Layout/Pagination';
import {CONTENT_WIDTH_PX, STYLE_SHEET} from './Layout/Styles';
import type {ReportData} from './ReportData';
import {createReportTexts} from './ReportTexts';
import {createFirstPage} from './Sections/FirstPage';
import {createMeasurementBlocks} from './Sections/MeasurementTable';

const PROJECT_COLUMN = {widthPx: 300};
const PAGE_NUMBER_COLUMN = {
  widthPx: CONTENT_WIDTH_PX - PROJECT_COLUMN.widthPx,
  isRightAligned: true,
};
const FOOTER_STYLE: Omit<Paragraph, 'text'> = {style: 'small', color: 'muted'};

export type ReportDocument = {
  language: Language;
  title: string;
  pages: {content: Page; footer: Box}[];
};

/** `createdAt` is null for a preview. Needs neither readings nor image data. */
export function layOutReport(
  data: ReportData,
  language: Language,
  createdAt: number | null,
): ReportDocument {
  const texts = createReportTexts(data, language);
  const {t} = texts;
  const firstPage = createFirstPage(data, texts);
  const pages = [
    firstPage.page,
    ...paginateBlocks([...firstPage.overflow, ...createMeasurementBlocks(data.taps, texts)]),
  ];

  const {name} = data.project;
  const projectCell = createTruncatedText({text: name, ...FOOTER_STYLE}, PROJECT_COLUMN, 1);
  const creationText =
    createdAt === null
      ? t('reportDocument.preview')
      : t('reportDocument.createdAt', {time: texts.formatCreationTime(createdAt)});

  function createFooter(pageNumber: number): Box {
    const position = t('reportDocument.page', {pageNumber, pageCount: pages.length});
    const text = `${creationText} · ${position}`;
    return createRow([projectCell, createText([{text, ...FOOTER_STYLE}], PAGE_NUMBER_COLUMN)], {
      topPx: 6,
      bottomPx: 1,
      className: 'ruled-above',
    });
  }

  return {
    language,
    title: `${t('reportDocument.title')}: ${name}`,
    pages: pages.map((content, index) => ({content, footer: createFooter(index + 1)})),
  };
}

export function renderReportHtml(
  {language, title, pages}: ReportDocument,
  assets: ReportAssets,
): string {
  const sections = pages.map(
    ({content, footer}) =>
      `<section class="page">${renderBoxes(content, assets)}<footer>${footer.render(assets)}</footer></section>`,
  );
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escape(title)}</title><style>${STYLE_SHEET}</style></head>
<body>${sections.join('')}</body></html>`;
}
