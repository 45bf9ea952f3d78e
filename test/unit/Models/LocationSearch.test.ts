import {searchLocations} from '../../../App/Models/LocationSearch';
import type {LocationNode} from '../../../App/Models/LocationTree';

const NODES = [
  {path: ['Haus Süd']},
  {path: ['Haus Süd', 'Küche']},
  {path: ['Haus Nord', 'Küche']},
] as LocationNode[];

describe('searchLocations', () => {
  it.each([
    ['  ', [0, 1, 2]],
    ['KÜCHE', [1, 2]],
    ['kuche sud', [1]],
    ['(', []],
  ])('finds for "%s" the nodes at %j', (query, expectedIndices) => {
    expect(searchLocations(NODES, query)).toEqual(expectedIndices.map(index => NODES[index]));
  });
});
