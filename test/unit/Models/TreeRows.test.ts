import {buildLocationTree, findNode} from '../../../App/Models/LocationTree';
import type {TapStatus} from '../../../App/Models/TapStatus';
import {findAddition, listInitiallyExpandedIds} from '../../../App/Models/TreeRows';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const {locations, taps} = buildSampleProject({tapCount: 60});
const tree = buildLocationTree(locations, taps);

it('expands a large tree down to its first open tap', () => {
  const statusByTapId = new Map<string, TapStatus>(
    taps.map((tap, index) => [tap.id, index < 33 ? 'passed' : 'pending']),
  );

  const expandedIds = listInitiallyExpandedIds(tree, statusByTapId);

  const names = expandedIds.map(id => findNode(tree, id)?.location.name);
  expect(names).toEqual(['Section A', 'Floor 2', 'Room 202']);
});

it('treats a tap in another location as an addition', () => {
  const movedTap = {...taps[0]!, locationId: locations[0]!.id};
  const nextTree = buildLocationTree(locations, [movedTap, ...taps.slice(1)]);

  expect(findAddition(tree, nextTree)).toEqual({id: movedTap.id, parentId: movedTap.locationId});
});

it('finds no addition after a deletion', () => {
  expect(findAddition(tree, buildLocationTree(locations, taps.slice(1)))).toBeUndefined();
});
