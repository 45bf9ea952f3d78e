import {buildLocationTree, listTapsInTreeOrder} from '../../../App/Models/LocationTree';
import type {Location, Tap} from '../../../App/Models/Records';

function createLocation(name: string, parentId: string | null, sortIndex = 0): Location {
  return {id: name, projectId: 'project', parentId, kind: 'floor', name, sortIndex};
}

function createTap(locationId: string): Tap {
  const id = `tap in ${locationId}`;
  return {id, projectId: 'project', locationId, label: id, type: 'other', notes: '', sortIndex: 0};
}

/** Puts one tap into each location and lists the taps' paths. */
function listPaths(locations: Location[]) {
  const taps = locations.map(({id}) => createTap(id));
  return listTapsInTreeOrder(buildLocationTree(locations, taps)).map(({path}) => path.join('/'));
}

it('orders siblings by sortIndex, not by name', () => {
  const floors = [
    createLocation('DG', null, 2),
    createLocation('UG', null, 0),
    createLocation('EG', null, 1),
  ];
  expect(listPaths(floors)).toEqual(['UG', 'EG', 'DG']);
});

it('lists the taps of a location before those of its children', () => {
  const locations = [
    createLocation('Room', 'EG'),
    createLocation('EG', null),
    createLocation('OG', null, 1),
  ];
  expect(listPaths(locations)).toEqual(['EG', 'EG/Room', 'OG']);
});

it('leaves out a location whose parent is missing', () => {
  expect(listPaths([createLocation('EG', null), createLocation('Room', 'absent')])).toEqual(['EG']);
});

it('leaves out a cycle of locations', () => {
  const locations = [
    createLocation('EG', null),
    createLocation('A', 'B'),
    createLocation('B', 'A'),
  ];
  expect(listPaths(locations)).toEqual(['EG']);
});
