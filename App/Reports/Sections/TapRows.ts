import chunk from 'lodash/chunk';

import type {RunHeader, Skip} from '../../Models/Records';
import {getDecidingEntry, type HistoryEntry} from '../../Models/TapStatus';
import {
  createLines,
  createRow,
  createSpacer,
  createStack,
  createText,
  createTruncatedText,
  wrapParagraphs,
  type Box,
  type Column,
  type Paragraph,
} from '../Layout/Boxes';
import {createCurve, createImage, CURVE_WIDTH_PX} from '../Layout/Graphics';
import {CONTENT_WIDTH_PX} from '../Layout/Styles';
import {splitNote} from '../Layout/TextWrapping';
import type {ReportTap} from '../ReportData';
import type {ReportTexts, RowStatus} from '../ReportTexts';
import {CELL_INDENT_PX, MAX_CELL_LINE_COUNT, ROW_FRAME} from './TableParts';

const DETAIL_INDENT_PX = 18;
const CURVE_GAP_PX = 10;

export const TAP_COLUMNS = {
  label: {widthPx: 134, indentPx: CELL_INDENT_PX},
  status: {widthPx: 130},
  time: {widthPx: 185},
  min: {widthPx: 44, isRightAligned: true},
  mean: {widthPx: 64, isRightAligned: true},
  max: {widthPx: 50, isRightAligned: true},
  curve: {widthPx: CURVE_GAP_PX + CURVE_WIDTH_PX, indentPx: CURVE_GAP_PX},
} satisfies Record<string, Column>;

// Takes the place of the statistics and the curve.
const SKIP_REASON_COLUMN: Column = {widthPx: 232, indentPx: CELL_INDENT_PX};
const NOTE_COLUMN: Column = {widthPx: CONTENT_WIDTH_PX, indentPx: DETAIL_INDENT_PX};

const PHOTOS_PER_ROW = 5;
const PHOTO_GAP_PX = 8;
const PHOTO_SIZE = {widthPx: 124, heightPx: 94};

// The entry that gives the tap its status stands out from the rest of its history.
const ROW_STYLES = {
  deciding: {
    text: {style: 'body'},
    statusStyle: 'strong',
    labelColumn: TAP_COLUMNS.label,
    frame: ROW_FRAME,
  },
  history: {
    text: {style: 'small', color: 'muted'},
    statusStyle: 'small',
    labelColumn: {...TAP_COLUMNS.label, indentPx: DETAIL_INDENT_PX},
    frame: {topPx: 4, bottomPx: 4, className: 'ruled'},
  },
} as const;

type RowHead = {label: string; rowStyle: (typeof ROW_STYLES)[keyof typeof ROW_STYLES]};

/** The tap's result, then the rest of its history, its note and its photos. */
export function createTapRows({tap, history, photos}: ReportTap, texts: ReportTexts): Box[] {
  const decidingEntry = getDecidingEntry(history);
  const head = {label: tap.label, rowStyle: ROW_STYLES.deciding};
  const resultRows = decidingEntry
    ? createEntryRows(decidingEntry, head, texts)
    : [createRow(createHeadCells(head, 'pending', texts), ROW_FRAME)];
  const historyRows = history
    .filter(entry => entry !== decidingEntry)
    .flatMap(entry => {
      const label = getHistoryLabel(entry, texts);
      return createEntryRows(entry, {label, rowStyle: ROW_STYLES.history}, texts);
    });
  const noteRows = tap.notes
    ? createNoteRows(`${texts.t('reportDocument.note')}: ${tap.notes}`)
    : [];
  const photoRows = chunk(photos, PHOTOS_PER_ROW).map(row => createPhotoRow(row, texts));
  return [
    ...resultRows,
    ...createLabelRows(tap.label, texts),
    ...historyRows,
    ...noteRows,
    ...photoRows,
  ];
}

/** Prints a label in full when its cell had to truncate it. */
function createLabelRows(label: string, {t}: ReportTexts): Box[] {
  const lines = wrapParagraphs([{text: label, ...ROW_STYLES.deciding.text}], TAP_COLUMNS.label);
  return lines.length > MAX_CELL_LINE_COUNT
    ? createNoteRows(`${t('reportDocument.columns.tap')}: ${label}`)
    : [];
}

function getHistoryLabel(entry: HistoryEntry<RunHeader>, {t}: ReportTexts): string {
  return entry.kind === 'run'
    ? t('runCard.attempt', {number: entry.record.attemptNo})
    : t('reportDocument.earlierSkip');
}

function createEntryRows(entry: HistoryEntry<RunHeader>, head: RowHead, texts: ReportTexts): Box[] {
  return entry.kind === 'run'
    ? [createRunRow(entry.record, head, texts)]
    : createSkipRows(entry.record, head, texts);
}

function createHeadCells(
  {label, rowStyle}: RowHead,
  status: RowStatus,
  texts: ReportTexts,
  isSimulated = false,
): Box[] {
  const statusParagraphs: Paragraph[] = [
    {text: texts.formatStatus(status), style: rowStyle.statusStyle, color: status},
  ];
  if (isSimulated) {
    const text = texts.t('reportDocument.simulated');
    statusParagraphs.push({text, style: 'smallStrong', color: 'failed'});
  }
  return [
    createTruncatedText({text: label, ...rowStyle.text}, rowStyle.labelColumn, MAX_CELL_LINE_COUNT),
    createText(statusParagraphs, TAP_COLUMNS.status),
  ];
}

function createRunRow(run: RunHeader, head: RowHead, texts: ReportTexts): Box {
  const {text: textStyle, frame} = head.rowStyle;
  const status = run.result === 'running' ? 'pending' : run.result;
  const timeParagraphs: Paragraph[] = [
    {text: texts.formatEntryTime({kind: 'run', record: run}), ...textStyle},
    {text: texts.formatRunReason(run), style: 'small', color: 'muted'},
  ];
  const origin: Paragraph = {text: texts.formatRunOrigin(run), style: 'small', color: 'muted'};
  const createStatistic = (tempC: number | null, column: Column) =>
    createText([{text: tempC === null ? '–' : texts.formatDecimal(tempC), ...textStyle}], column);
  return createRow(
    [
      ...createHeadCells(head, status, texts, run.isSimulated),
      createStack([
        createText(timeParagraphs, TAP_COLUMNS.time),
        createTruncatedText(origin, TAP_COLUMNS.time, MAX_CELL_LINE_COUNT),
      ]),
      createStatistic(run.minC, TAP_COLUMNS.min),
      createStatistic(run.meanC, TAP_COLUMNS.mean),
      createStatistic(run.maxC, TAP_COLUMNS.max),
      createSpacer(0, CURVE_GAP_PX),
      createCurve(run.id, status),
    ],
    frame,
  );
}

/** A reason of one line shares the row; a longer one follows as a note. */
function createSkipRows(skip: Skip, head: RowHead, texts: ReportTexts): Box[] {
  const {text: textStyle, frame} = head.rowStyle;
  const time = texts.formatEntryTime({kind: 'skip', record: skip});
  const cells = [
    ...createHeadCells(head, 'skipped', texts),
    createText([{text: time, ...textStyle}], TAP_COLUMNS.time),
  ];
  const reasonLines = wrapParagraphs([{text: skip.note, ...textStyle}], SKIP_REASON_COLUMN);
  if (reasonLines.length <= 1) {
    return [createRow([...cells, createLines(reasonLines, SKIP_REASON_COLUMN)], frame)];
  }
  const reason = `${texts.t('reportDocument.columns.reason')}: ${skip.note}`;
  return [createRow(cells, frame), ...createNoteRows(reason)];
}

/** One box a line, so that a long note can continue on the next page. */
function createNoteRows(note: string): Box[] {
  const lines = splitNote(note).flatMap(text => {
    const paragraph: Paragraph = {text, style: 'small'};
    return text === '' ? [paragraph] : wrapParagraphs([paragraph], NOTE_COLUMN);
  });
  return lines.map((line, index) =>
    createStack([createLines([line], NOTE_COLUMN)], {
      topPx: index === 0 ? 4 : 0,
      ...(index === lines.length - 1 && {bottomPx: 5, className: 'ruled'}),
    }),
  );
}

function createPhotoRow(photos: ReportTap['photos'], {t}: ReportTexts): Box {
  const cells = photos.flatMap((photo, index) => [
    createSpacer(0, index === 0 ? DETAIL_INDENT_PX : PHOTO_GAP_PX),
    createImage(photo, {
      ...PHOTO_SIZE,
      mimeType: 'image/jpeg',
      className: 'photo',
      missingText: t('reportDocument.photoMissing'),
    }),
  ]);
  return createRow(cells, ROW_FRAME);
}
