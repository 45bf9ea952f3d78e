import escape from 'lodash/escape';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import type {RunReadings} from '../../Models/Records';
import {TEXT_STYLES, type ColorName, type TextStyleName} from './Styles';
import {wrapText} from './TextWrapping';

/** The large data, which is loaded after the layout and only for the pages to be printed. */
export type ReportAssets = {
  readingsByRunId: Map<string, RunReadings>;
  base64ByPath: Map<string, string>;
};

/** A piece of a page whose height is known before it is rendered. */
export type Box = {
  heightPx: number;
  /** The keys of the assets that `render` reads. */
  runIds?: string[];
  imagePaths?: string[];
  render(assets: ReportAssets): string;
};

/** An empty `text` takes no line. */
export type Paragraph = {text: string; style: TextStyleName; color?: ColorName};
export type Column = {widthPx: number; indentPx?: number; isRightAligned?: boolean};

/** The paddings include the width of a border that `className` draws. */
export type Frame = {topPx?: number; bottomPx?: number; className?: string};

const COLUMN_GAP_PX = 6;

/** Returns one paragraph for each printed line. */
export function wrapParagraphs(paragraphs: Paragraph[], column: Column): Paragraph[] {
  const widthPx = column.widthPx - (column.indentPx ?? 0) - COLUMN_GAP_PX;
  return paragraphs.flatMap(paragraph =>
    wrapText(paragraph.text, paragraph.style, widthPx).map(text => ({...paragraph, text})),
  );
}

/** All text reaches the HTML through this function, which escapes it. */
export function createLines(lines: Paragraph[], column: Column): Box {
  return {
    heightPx: sumBy(lines, line => TEXT_STYLES[line.style].lineHeightPx),
    render() {
      const html = lines.map(
        ({text, style, color = 'text'}) => `<p class="${style} ${color}">${escape(text)}</p>`,
      );
      const indent = column.indentPx ? `;padding-left:${column.indentPx}px` : '';
      const alignment = column.isRightAligned ? ' class="right"' : '';
      return `<div${alignment} style="width:${column.widthPx}px${indent}">${html.join('')}</div>`;
    },
  };
}

export function createText(paragraphs: Paragraph[], column: Column): Box {
  return createLines(wrapParagraphs(paragraphs, column), column);
}

/** Ends in an ellipsis after `maxLineCount` lines. For text that is printed in full elsewhere. */
export function createTruncatedText(
  paragraph: Paragraph,
  column: Column,
  maxLineCount: number,
): Box {
  const lines = wrapParagraphs([paragraph], column);
  const lastLine = lines[maxLineCount - 1];
  if (!lastLine || lines.length === maxLineCount) {
    return createLines(lines, column);
  }
  // Four of the narrowest characters are wider than the ellipsis.
  const text = `${Array.from(lastLine.text).slice(0, -4).join('')}…`;
  return createLines([...lines.slice(0, maxLineCount - 1), {...lastLine, text}], column);
}

export function createSpacer(heightPx: number, widthPx = 0): Box {
  return {heightPx, render: () => `<div style="height:${heightPx}px;width:${widthPx}px"></div>`};
}

/** Places `boxes` side by side. */
export function createRow(boxes: Box[], {className = '', ...paddings}: Frame = {}): Box {
  const heightPx = max(boxes.map(box => box.heightPx)) ?? 0;
  return createContainer(boxes, heightPx, {...paddings, className: `row ${className}`});
}

/** Places `boxes` below each other. */
export function createStack(boxes: Box[], frame: Frame = {}): Box {
  return createContainer(boxes, sumHeights(boxes), frame);
}

export function sumHeights(boxes: Box[]): number {
  return sumBy(boxes, box => box.heightPx);
}

export function listAssetKeys(boxes: Box[]) {
  return {
    runIds: boxes.flatMap(box => box.runIds ?? []),
    imagePaths: boxes.flatMap(box => box.imagePaths ?? []),
  };
}

export function renderBoxes(boxes: Box[], assets: ReportAssets): string {
  return boxes.map(box => box.render(assets)).join('');
}

function createContainer(boxes: Box[], contentHeightPx: number, frame: Frame): Box {
  const {topPx = 0, bottomPx = 0, className = ''} = frame;
  const heightPx = topPx + contentHeightPx + bottomPx;
  return {
    heightPx,
    ...listAssetKeys(boxes),
    render(assets) {
      const style = `height:${heightPx}px;padding-top:${topPx}px`;
      return `<div class="${className}" style="${style}">${renderBoxes(boxes, assets)}</div>`;
    },
  };
}
