import {buildLocationTree} from '../../../App/Models/LocationTree';
import {findAddition} from '../../../App/Models/TreeDiff';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const {locations, taps} = buildSampleProject({tapCount: 60});
const tree = buildLocationTree(locations, taps);

it('treats a tap in another location as an addition', () => {
  const movedTap = {...taps[0]!, locationId: locations[0]!.id};
  const nextTree = buildLocationTree(locations, [movedTap, ...taps.slice(1)]);

  expect(findAddition(tree, nextTree)).toEqual({id: movedTap.id, parentId: movedTap.locationId});
});

it('finds no addition after a deletion', () => {
  expect(findAddition(tree, buildLocationTree(locations, taps.slice(1)))).toBeUndefined();
});
