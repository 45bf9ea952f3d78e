import deburr from 'lodash/deburr';

import type {LocationNode} from './LocationTree';

/** The nodes whose path contains every word of `query`, ignoring case and accents. */
export function searchLocations(nodes: LocationNode[], query: string): LocationNode[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return nodes.filter(node => {
    const path = normalizeText(node.path.join(' '));
    return words.every(word => path.includes(word));
  });
}

function normalizeText(text: string): string {
  return deburr(text.toLowerCase());
}
