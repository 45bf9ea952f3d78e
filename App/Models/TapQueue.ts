import {isOpenStatus} from './Completion';
import {findNode, listTapsInTreeOrder, type LocationNode, type TapWithPath} from './LocationTree';
import type {TapStatus} from './TapStatus';

type StatusByTapId = ReadonlyMap<string, TapStatus>;

/** The taps under `locationId`, or all taps without it. */
export function listTapsInScope(tree: LocationNode[], locationId?: string): TapWithPath[] {
  if (locationId === undefined) {
    return listTapsInTreeOrder(tree);
  }
  const node = findNode(tree, locationId);
  return node ? listTapsInTreeOrder([node]) : [];
}

/** The pending taps in tree order; with `startTapId`, that tap and the pending ones after it. */
export function planTapQueue(
  taps: TapWithPath[],
  statusByTapId: StatusByTapId,
  startTapId?: string,
): string[] {
  const tapIds = taps.map(({tap}) => tap.id);
  const startIndex = Math.max(0, startTapId === undefined ? 0 : tapIds.indexOf(startTapId));
  return tapIds
    .slice(startIndex)
    .filter(tapId => tapId === startTapId || statusByTapId.get(tapId) === 'pending');
}

/** Drops the taps that another device has passed, skipped or deleted since the queue was planned. */
export function dropFinishedTaps(queue: string[], statusByTapId: StatusByTapId): string[] {
  return queue.filter(tapId => {
    const status = statusByTapId.get(tapId);
    return status !== undefined && isOpenStatus(status);
  });
}
