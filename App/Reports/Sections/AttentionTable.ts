import {formatPath} from '../../Models/LocationTree';
import {getDecidingEntry} from '../../Models/TapStatus';
import {
  createRow,
  createSpacer,
  createStack,
  createText,
  createTruncatedText,
  sumHeights,
  type Box,
} from '../Layout/Boxes';
import type {Block} from '../Layout/Pagination';
import {NOT_PASSED_STATUSES, type ReportTap} from '../ReportData';
import type {ReportTexts} from '../ReportTexts';
import {
  CELL_INDENT_PX,
  createHeaderRow,
  createHeading,
  FULL_WIDTH,
  MAX_CELL_LINE_COUNT,
  ROW_FRAME,
  SECTION_GAP_PX,
} from './TableParts';

const COLUMNS = {
  location: {widthPx: 215, indentPx: CELL_INDENT_PX},
  tap: {widthPx: 128},
  status: {widthPx: 130},
  reason: {widthPx: 208},
};

/** The taps that did not pass: the rows that fit into `freeHeightPx`, and the rest as blocks. */
export function createAttentionTable(
  taps: ReportTap[],
  freeHeightPx: number,
  texts: ReportTexts,
): {firstPageBoxes: Box[]; blocks: Block[]} {
  const rows = NOT_PASSED_STATUSES.flatMap(status => taps.filter(tap => tap.status === status)).map(
    tap => createAttentionRow(tap, texts),
  );
  if (rows.length === 0) {
    return {firstPageBoxes: [], blocks: []};
  }

  const title = texts.t('reportDocument.attention');
  const headerRow = createColumnHeader(texts);
  const header = [createSpacer(SECTION_GAP_PX), createHeading(title), headerRow];
  if (sumHeights([...header, ...rows]) <= freeHeightPx) {
    return {firstPageBoxes: [...header, ...rows], blocks: []};
  }

  const reservedHeightPx = sumHeights([...header, createContinuationNote(rows.length, texts)]);
  const rowCount = countFittingRows(rows, freeHeightPx - reservedHeightPx);
  const repeatedHeader = [createHeading(texts.formatContinued(title)), headerRow];
  return {
    firstPageBoxes: [
      ...header,
      ...rows.slice(0, rowCount),
      createContinuationNote(rows.length - rowCount, texts),
    ],
    blocks: rows.slice(rowCount).map(row => ({boxes: [row], repeatedHeader})),
  };
}

function countFittingRows(rows: Box[], heightPx: number): number {
  return rows.findIndex((_row, index) => sumHeights(rows.slice(0, index + 1)) > heightPx);
}

function createColumnHeader({t}: ReportTexts): Box {
  return createHeaderRow([
    [t('reportDocument.columns.location'), COLUMNS.location],
    [t('reportDocument.columns.tap'), COLUMNS.tap],
    [t('reportDocument.columns.status'), COLUMNS.status],
    [t('reportDocument.columns.reason'), COLUMNS.reason],
  ]);
}

function createAttentionRow(reportTap: ReportTap, texts: ReportTexts): Box {
  const {tap, path, status} = reportTap;
  const createCell = (text: string, column: keyof typeof COLUMNS) =>
    createTruncatedText({text, style: 'body'}, COLUMNS[column], MAX_CELL_LINE_COUNT);
  const statusText = texts.formatStatus(status);
  return createRow(
    [
      createCell(formatPath(path), 'location'),
      createCell(tap.label, 'tap'),
      createText([{text: statusText, style: 'strong', color: status}], COLUMNS.status),
      createCell(formatReason(reportTap, texts), 'reason'),
    ],
    ROW_FRAME,
  );
}

function formatReason({history}: ReportTap, texts: ReportTexts): string {
  const entry = getDecidingEntry(history);
  if (!entry) {
    return texts.t('reportDocument.notMeasured');
  }
  return entry.kind === 'run' ? texts.formatRunReason(entry.record) : entry.record.note;
}

function createContinuationNote(count: number, {t}: ReportTexts): Box {
  const text = t('reportDocument.moreTaps', {count});
  return createStack(
    [createText([{text, style: 'strong'}], {...FULL_WIDTH, indentPx: CELL_INDENT_PX})],
    {topPx: 6},
  );
}
