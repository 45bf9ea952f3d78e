import {sumHeights, type Box} from './Boxes';
import {CONTENT_HEIGHT_PX} from './Styles';

export type Page = Box[];

export type Block = {
  /** They always share a page. */
  boxes: Box[];
  /** Printed above `boxes` when the block is the first of a page, such as the table's header. */
  repeatedHeader: Box[];
  /** Printed above `boxes` in all other cases, such as the gap before a section. */
  separator?: Box[];
};

export function paginateBlocks(blocks: Block[]): Page[] {
  const pages: Page[] = [];
  let freeHeightPx = 0;
  for (const {boxes, repeatedHeader, separator = []} of blocks) {
    const followingBoxes = [...separator, ...boxes];
    if (sumHeights(followingBoxes) <= freeHeightPx) {
      pages.at(-1)?.push(...followingBoxes);
      freeHeightPx -= sumHeights(followingBoxes);
    } else {
      const page = [...repeatedHeader, ...boxes];
      pages.push(page);
      freeHeightPx = CONTENT_HEIGHT_PX - sumHeights(page);
    }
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
