import {buildLocationTree, findNode} from '../../../App/Models/LocationTree';
import type {TapStatus} from '../../../App/Models/TapStatus';
import {listInitiallyExpandedIds} from '../../../App/Models/TreeRows';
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
