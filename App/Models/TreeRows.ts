import {isOpenStatus} from './Completion';
import {flattenTree, type LocationNode} from './LocationTree';
import type {Location, Tap} from './Records';
import {
  countStatuses,
  getDecidingEntry,
  getTapStatus,
  type HistoryEntry,
  type StatusCounts,
  type TapStatus,
} from './TapStatus';

/** A tree with at most this many locations and taps opens fully expanded. */
const MAX_FULLY_EXPANDED_ROW_COUNT = 16;

type RowPosition = {id: string; depth: number; isFirstSibling: boolean; isLastSibling: boolean};

export type LocationRowData = RowPosition & {
  entity: 'location';
  location: Location;
  counts: StatusCounts;
  isEmpty: boolean;
  isExpanded: boolean;
};

/** `depth` is that of the tap's location. */
export type TapRowData = RowPosition & {
  entity: 'tap';
  tap: Tap;
  status: TapStatus;
  decidingEntry: HistoryEntry | undefined;
};

export type TreeRowData = LocationRowData | TapRowData;

type RowOptions = {
  historyByTapId: Map<string, HistoryEntry[]>;
  countsByLocationId: Map<string, StatusCounts>;
  isExpanded: (locationId: string) => boolean;
  /** Keeps only the taps with this status and their ancestors. */
  statusFilter: TapStatus | null;
};

/** The counts of each location include the taps of all its descendants. */
export function countByLocation(
  tree: LocationNode[],
  statusByTapId: Map<string, TapStatus>,
): Map<string, StatusCounts> {
  const countsByLocationId = new Map<string, StatusCounts>();

  function collectStatuses(node: LocationNode): TapStatus[] {
    const statuses = [
      ...node.taps.map(tap => statusByTapId.get(tap.id) ?? 'pending'),
      ...node.children.flatMap(collectStatuses),
    ];
    countsByLocationId.set(node.location.id, countStatuses(statuses));
    return statuses;
  }

  tree.forEach(collectStatuses);
  return countsByLocationId;
}

/** The visible rows in tree order. */
export function buildTreeRows(
  nodes: LocationNode[],
  options: RowOptions,
  depth = 0,
): TreeRowData[] {
  return nodes.flatMap((node, index) => {
    const {location} = node;
    const counts = options.countsByLocationId.get(location.id) ?? countStatuses([]);
    if (options.statusFilter && counts[options.statusFilter] === 0) {
      return [];
    }
    const row: LocationRowData = {
      ...getPosition(location.id, depth, index, nodes.length),
      entity: 'location',
      location,
      counts,
      isEmpty: node.taps.length === 0 && node.children.length === 0,
      isExpanded: options.isExpanded(location.id),
    };
    return row.isExpanded
      ? [
          row,
          ...buildTapRows(node.taps, options, depth),
          ...buildTreeRows(node.children, options, depth + 1),
        ]
      : [row];
  });
}

/** Every location of a small tree; otherwise the path to the first open tap. */
export function listInitiallyExpandedIds(
  tree: LocationNode[],
  statusByTapId: Map<string, TapStatus>,
): string[] {
  const nodes = flattenTree(tree);
  if (nodes.length + statusByTapId.size <= MAX_FULLY_EXPANDED_ROW_COUNT) {
    return nodes.map(node => node.location.id);
  }
  const firstOpenNode = nodes.find(node =>
    node.taps.some(tap => isOpenStatus(statusByTapId.get(tap.id) ?? 'pending')),
  );
  return firstOpenNode ? listPathIds(tree, firstOpenNode.location.id) : [];
}

/** The ids from the outermost ancestor down to `locationId`; empty if it is not in the tree. */
export function listPathIds(nodes: LocationNode[], locationId: string): string[] {
  for (const {location, children} of nodes) {
    if (location.id === locationId) {
      return [locationId];
    }
    const descendantIds = listPathIds(children, locationId);
    if (descendantIds.length > 0) {
      return [location.id, ...descendantIds];
    }
  }
  return [];
}

function buildTapRows(taps: Tap[], options: RowOptions, depth: number): TapRowData[] {
  return taps
    .map((tap, index): TapRowData => {
      const history = options.historyByTapId.get(tap.id);
      return {
        ...getPosition(tap.id, depth, index, taps.length),
        entity: 'tap',
        tap,
        status: getTapStatus(history),
        decidingEntry: getDecidingEntry(history),
      };
    })
    .filter(row => !options.statusFilter || row.status === options.statusFilter);
}

function getPosition(id: string, depth: number, index: number, siblingCount: number): RowPosition {
  return {id, depth, isFirstSibling: index === 0, isLastSibling: index === siblingCount - 1};
}
