import groupBy from 'lodash/groupBy';

import type {Location, Tap} from './Records';

export type LocationNode = {
  location: Location;
  /** Names from the outermost location down to this one. */
  path: string[];
  taps: Tap[];
  children: LocationNode[];
};

export type TapWithPath = {tap: Tap; path: string[]};

const ROOT_KEY = 'root';

/**
 * Builds the tree from the top, so a record is left out when one of its ancestors is missing,
 * deleted or part of a cycle.
 */
export function buildLocationTree(locations: Location[], taps: Tap[]): LocationNode[] {
  const locationsByParentId = groupBy(locations, location => location.parentId ?? ROOT_KEY);
  const tapsByLocationId = groupBy(taps, tap => tap.locationId);

  function buildNodes(parentKey: string, parentPath: string[]): LocationNode[] {
    return sortSiblings(locationsByParentId[parentKey]).map(location => {
      const path = [...parentPath, location.name];
      return {
        location,
        path,
        taps: sortSiblings(tapsByLocationId[location.id]),
        children: buildNodes(location.id, path),
      };
    });
  }

  return buildNodes(ROOT_KEY, []);
}

/** All nodes, each before its children. */
export function flattenTree(nodes: LocationNode[]): LocationNode[] {
  return nodes.flatMap(node => [node, ...flattenTree(node.children)]);
}

export function findNode(nodes: LocationNode[], locationId: string): LocationNode | undefined {
  return flattenTree(nodes).find(node => node.location.id === locationId);
}

/** Tree order: a location's own taps come before those of its children. */
export function listTapsInTreeOrder(nodes: LocationNode[]): TapWithPath[] {
  return flattenTree(nodes).flatMap(node => node.taps.map(tap => ({tap, path: node.path})));
}

export function formatPath(path: string[]): string {
  return path.join(' › ');
}

/** The sortIndex that places a new record after all its siblings. */
export function getNextSortIndex(siblings: {sortIndex: number}[]): number {
  return siblings.reduce((nextIndex, sibling) => Math.max(nextIndex, sibling.sortIndex + 1), 0);
}

// Two devices can assign the same sortIndex; the id makes the order equal on both.
function sortSiblings<Sibling extends Location | Tap>(siblings: Sibling[] = []): Sibling[] {
  return siblings.sort(
    (first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
  );
}
