import compact from 'lodash/compact';

import {CLOSING_WORK_FIELDS} from '../../Models/Completion';
import type {ClosingWork} from '../../Models/Records';
import {
  createLines,
  createRow,
  createSpacer,
  createStack,
  createText,
  sumHeights,
  type Box,
  type Paragraph,
} from '../Layout/Boxes';
import {createImage} from '../Layout/Graphics';
import type {Block, Page} from '../Layout/Pagination';
import {CONTENT_HEIGHT_PX, CONTENT_WIDTH_PX} from '../Layout/Styles';
import type {ReportData} from '../ReportData';
import type {ReportTexts} from '../ReportTexts';
import {createAttentionTable} from './AttentionTable';
import {fitDetail, listDetails, type Detail, type FittedDetail} from './Details';
import {createSimulationWarning, createSummary} from './Summary';
import {createHeading, createLabel, SECTION_GAP_PX} from './TableParts';

const TITLE_COLUMN = {widthPx: 396};
const LOGO_SIZE = {widthPx: 84, heightPx: 52};
const LOGO_GAP_PX = 12;
const HALF_GAP_PX = 25;
const HALF_COLUMN = {widthPx: (CONTENT_WIDTH_PX - HALF_GAP_PX) / 2};
const SIGNATURE_HEIGHT_PX = 56;

// With every detail at its limit, the page still holds the heading of the attention table.
const MAX_LINE_COUNTS = {issuer: 5, party: 9, probes: 5};

const SYMBOL_WIDTH_PX = 16;
const ANSWER_STYLES = {
  done: {symbol: '✓', style: 'body'},
  notDone: {symbol: '✕', style: 'strong', color: 'failed'},
  unanswered: {symbol: '○', style: 'body'},
} as const;

/** Always exactly one page. What does not fit is returned as `overflow`. */
export function createFirstPage(
  data: ReportData,
  texts: ReportTexts,
): {page: Page; overflow: Block[]} {
  const details = listDetails(data, texts);
  const letterhead = createLetterhead(data, details.issuer, texts);
  const parties = [
    createParty(details.property, 210, texts),
    createParty(details.customer, 271, texts),
    createParty(details.period, 200, texts),
  ];
  const probes = fitDetail(details.probes, HALF_COLUMN, MAX_LINE_COUNTS.probes, texts);

  const upperBoxes = compact([
    letterhead.box,
    createRow(
      parties.map(party => party.box),
      {topPx: 16, bottomPx: SECTION_GAP_PX},
    ),
    createSimulationWarning(data, texts),
    createSummary(data, texts),
  ]);
  const procedure = createProcedure(data.project, details.probes.title, probes.box, texts);
  const signatures = createSignatures(texts);
  const freeHeightPx = CONTENT_HEIGHT_PX - sumHeights([...upperBoxes, procedure, signatures]);
  const attention = createAttentionTable(data.taps, freeHeightPx, texts);

  return {
    page: [
      ...upperBoxes,
      ...attention.firstPageBoxes,
      procedure,
      createSpacer(Math.max(0, freeHeightPx - sumHeights(attention.firstPageBoxes))),
      signatures,
    ],
    overflow: [
      ...attention.blocks,
      ...[letterhead, ...parties, probes].flatMap(detail => detail.overflow),
    ],
  };
}

function createLetterhead({logo}: ReportData, issuer: Detail, texts: ReportTexts): FittedDetail {
  const {t} = texts;
  const title: Paragraph[] = [
    {text: t('reportDocument.title'), style: 'title', color: 'brand'},
    {text: t('reportDocument.subtitle'), style: 'subtitle', color: 'muted'},
  ];
  const missingText = t('reportDocument.logoMissing');
  const logoCells = logo
    ? [
        createSpacer(0, LOGO_GAP_PX),
        createImage(logo, {...LOGO_SIZE, mimeType: 'image/png', className: 'logo', missingText}),
      ]
    : [];
  const logoWidthPx = logo ? LOGO_GAP_PX + LOGO_SIZE.widthPx : 0;
  const widthPx = CONTENT_WIDTH_PX - TITLE_COLUMN.widthPx - logoWidthPx;
  const {box, overflow} = fitDetail(
    issuer,
    {widthPx, isRightAligned: true},
    MAX_LINE_COUNTS.issuer,
    texts,
  );
  const cells = [createText(title, TITLE_COLUMN), createStack([box], {topPx: 9}), ...logoCells];
  return {box: createRow(cells, {bottomPx: 18, className: 'ruled-thick'}), overflow};
}

function createParty(detail: Detail, widthPx: number, texts: ReportTexts): FittedDetail {
  const {box, overflow} = fitDetail(detail, {widthPx}, MAX_LINE_COUNTS.party, texts);
  return {box: createStack([createText([createLabel(detail.title)], {widthPx}), box]), overflow};
}

function createProcedure(
  closingWork: ClosingWork,
  probesTitle: string,
  probes: Box,
  texts: ReportTexts,
): Box {
  const {t} = texts;
  const method: Paragraph[] = [
    {text: t('reportDocument.methodRule'), style: 'body'},
    {text: t('reportDocument.methodScope'), style: 'small', color: 'muted'},
  ];
  const answers = CLOSING_WORK_FIELDS.map(key =>
    createAnswer(t(`reportDocument.closingWork.${key}`), closingWork[key], texts),
  );
  return createRow(
    [
      createStack([
        createHeading(t('reportDocument.method'), HALF_COLUMN),
        createText(method, HALF_COLUMN),
      ]),
      createSpacer(0, HALF_GAP_PX),
      createStack([
        createHeading(t('reportDocument.closingWork.title'), HALF_COLUMN),
        ...answers,
        createSpacer(12),
        createHeading(probesTitle, HALF_COLUMN),
        probes,
      ]),
    ],
    {topPx: SECTION_GAP_PX},
  );
}

function createAnswer(task: string, isDone: boolean | null, {t}: ReportTexts): Box {
  const knownAnswer = isDone ? 'done' : 'notDone';
  const answer = isDone === null ? 'unanswered' : knownAnswer;
  const {symbol, ...textStyle} = ANSWER_STYLES[answer];
  const text = t(`reportDocument.closingWork.${answer}`, {task});
  return createRow([
    createLines([{text: symbol, ...textStyle}], {widthPx: SYMBOL_WIDTH_PX}),
    createText([{text, ...textStyle}], {widthPx: HALF_COLUMN.widthPx - SYMBOL_WIDTH_PX}),
  ]);
}

function createSignatures({t}: ReportTexts): Box {
  const createField = (text: string) =>
    createStack([
      createStack([], {topPx: SIGNATURE_HEIGHT_PX, bottomPx: 1, className: 'ruled-strong'}),
      createSpacer(4),
      createText([{text, style: 'body', color: 'muted'}], HALF_COLUMN),
    ]);
  return createRow([
    createField(t('reportDocument.technicianSignature')),
    createSpacer(0, HALF_GAP_PX),
    createField(t('reportDocument.customerSignature')),
  ]);
}
