import {formatPath} from '../../Models/LocationTree';
import {
  createSpacer,
  createStack,
  createText,
  sumHeights,
  type Box,
  type Paragraph,
} from '../Layout/Boxes';
import {createBlocks, type Block} from '../Layout/Pagination';
import {CONTENT_HEIGHT_PX} from '../Layout/Styles';
import type {ReportTap} from '../ReportData';
import type {ReportTexts} from '../ReportTexts';
import {
  CELL_INDENT_PX,
  createHeaderRow,
  createHeading,
  FULL_WIDTH,
  ROW_FRAME,
  SECTION_GAP_PX,
} from './TableParts';
import {createTapRows, TAP_COLUMNS} from './TapRows';

// A taller tap may continue on the next page, since moving it there would leave a large gap.
const MAX_UNSPLIT_HEIGHT_PX = CONTENT_HEIGHT_PX / 3;
const WIDE_CELL = {...FULL_WIDTH, indentPx: CELL_INDENT_PX};

/** All taps under the headings of their locations. */
export function createMeasurementBlocks(taps: ReportTap[], texts: ReportTexts): Block[] {
  const tableHeader = createTableHeader(texts);
  return taps.flatMap((reportTap, index) => {
    const {tap, path} = reportTap;
    const pathText = formatPath(path);
    const locationHeader = [...tableHeader, createLocationHeading(texts.formatContinued(pathText))];
    const isFirstOfLocation = tap.locationId !== taps[index - 1]?.tap.locationId;
    const separator = index === 0 ? [createSpacer(SECTION_GAP_PX), ...tableHeader] : [];
    const opening: Block = isFirstOfLocation
      ? {boxes: [createLocationHeading(pathText)], repeatedHeader: tableHeader, separator}
      : {boxes: [], repeatedHeader: locationHeader};

    const rows = createTapRows(reportTap, texts);
    if (sumHeights(rows) <= MAX_UNSPLIT_HEIGHT_PX) {
      return [{...opening, boxes: [...opening.boxes, ...rows]}];
    }
    const label: Paragraph = {text: texts.formatContinued(tap.label), style: 'body'};
    const labelRow = createStack([createText([label], WIDE_CELL)], ROW_FRAME);
    return createBlocks(opening, rows, [...locationHeader, labelRow]);
  });
}

function createTableHeader({t}: ReportTexts): Box[] {
  return [
    createHeading(t('reportDocument.measurements')),
    createHeaderRow([
      [t('reportDocument.columns.tap'), TAP_COLUMNS.label],
      [t('reportDocument.columns.status'), TAP_COLUMNS.status],
      [t('reportDocument.columns.logged'), TAP_COLUMNS.time],
      [`${t('runCard.min')} °C`, TAP_COLUMNS.min],
      [`${t('runCard.mean')} °C`, TAP_COLUMNS.mean],
      [`${t('runCard.max')} °C`, TAP_COLUMNS.max],
      [t('reportDocument.columns.curve'), TAP_COLUMNS.curve],
    ]),
  ];
}

function createLocationHeading(text: string): Box {
  return createStack([createText([{text, style: 'strong', color: 'brand'}], WIDE_CELL)], {
    topPx: 12,
    bottomPx: 6,
    className: 'ruled-strong',
  });
}
