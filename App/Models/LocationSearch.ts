import type {LocationNode} from './LocationTree';
import {searchItems} from './TextSearch';

/** Searches each node's whole path. */
export function searchLocations(nodes: LocationNode[], query: string): LocationNode[] {
  return searchItems(nodes, query, node => node.path.join(' '));
}
