import {sumHeights, type Box} from './Boxes';
import {CONTENT_HEIGHT_PX} from './Styles';

export type Page = Box[];

export type Block = {
  /** They always share a page. */
  boxes: Box[];
  /** Printed above `boxes` when the block is the first of a page, such as the table's header. */
  repeatedHeader: Box[];
};

export function paginateBlocks(blocks: Block[]): Page[] {
  const pages: Page[] = [];
  let freeHeightPx = 0;
  for (const {boxes, repeatedHeader} of blocks) {
    const heightPx = sumHeights(boxes);
    if (heightPx > freeHeightPx) {
      pages.push([...repeatedHeader]);
      freeHeightPx = CONTENT_HEIGHT_PX - sumHeights(repeatedHeader);
    }
    pages.at(-1)?.push(...boxes);
    freeHeightPx -= heightPx;
  }
  return pages;
}

/** Lets a page break fall between any two `boxes`, but never directly after `opening`. */
export function createBlocks(opening: Block, boxes: Box[], repeatedHeader: Box[]): Block[] {
  return [
    {...opening, boxes: [...opening.boxes, ...boxes.slice(0, 1)]},
    ...boxes.slice(1).map(box => ({boxes: [box], repeatedHeader})),
  ];
}
