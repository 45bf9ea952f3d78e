import {
  createRow,
  createStack,
  createText,
  type Box,
  type Column,
  type Paragraph,
} from '../Layout/Boxes';
import {CONTENT_WIDTH_PX} from '../Layout/Styles';

export const FULL_WIDTH: Column = {widthPx: CONTENT_WIDTH_PX};
export const CELL_INDENT_PX = 6;
export const MAX_CELL_LINE_COUNT = 4;
export const ROW_FRAME = {topPx: 6, bottomPx: 7, className: 'ruled'};
export const SECTION_GAP_PX = 18;

export function createLabel(text: string): Paragraph {
  return {text: text.toUpperCase(), style: 'label', color: 'muted'};
}

export function createHeading(text: string, column = FULL_WIDTH): Box {
  return createStack([createText([{text, style: 'heading', color: 'brand'}], column)], {
    bottomPx: 4,
  });
}

export function createHeaderRow(cells: [label: string, column: Column][]): Box {
  return createRow(
    cells.map(([label, column]) => createText([createLabel(label)], column)),
    {topPx: 2, bottomPx: 4, className: 'ruled-strong'},
  );
}
