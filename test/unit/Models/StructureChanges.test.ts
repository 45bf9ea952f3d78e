import uniqueId from 'lodash/uniqueId';

import {buildLocationTree} from '../../../App/Models/LocationTree';
import {createUpdate} from '../../../App/Models/RecordChange';
import type {Tap} from '../../../App/Models/Records';
import {
  buildDuplicateInserts,
  buildMoveUpdates,
  buildTreeCopyInserts,
  listChildKinds,
} from '../../../App/Models/StructureChanges';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const {locations, taps} = buildSampleProject();
const [washbasin, shower] = taps as [Tap, Tap];
const createId = () => uniqueId('copy-');

it.each([
  [null, ['section', 'floor', 'unit', 'room']],
  ['floor', ['unit', 'room']],
  ['room', []],
] as const)('allows under %s the kinds %j', (parentKind, expectedKinds) => {
  expect(listChildKinds(parentKind)).toEqual(expectedKinds);
});

it("leaves a tap's notes out of a duplicate", () => {
  const tree = buildLocationTree(locations, [{...washbasin, notes: 'Dripping'}]);

  const changes = buildDuplicateInserts(tree, tree[0]!, 'Section B', createId);

  expect(changes.at(-1)).toMatchObject({entity: 'tap', fields: {label: 'Washbasin', notes: ''}});
});

it('puts every copied record into the new project', () => {
  const changes = buildTreeCopyInserts(buildLocationTree(locations, taps), 'new', createId);

  expect(changes.map(change => change.fields.projectId)).toEqual(Array(5).fill('new'));
});

it('moves a tap past a sibling with the same sortIndex', () => {
  const tiedTaps = ['a', 'b'].map(id => ({...washbasin, id}));

  const changes = buildMoveUpdates(buildLocationTree(locations, tiedTaps), {
    entity: 'tap',
    id: 'b',
    offset: -1,
  });

  expect(changes).toEqual([createUpdate('tap', 'a', {sortIndex: 1})]);
});

it.each([
  {name: 'the first tap up', id: washbasin.id, offset: -1},
  {name: 'the last tap down', id: shower.id, offset: 1},
  {name: 'a deleted tap', id: 'deleted', offset: 1},
] as const)('does not move $name', ({id, offset}) => {
  expect(buildMoveUpdates(buildLocationTree(locations, taps), {entity: 'tap', id, offset})).toEqual(
    [],
  );
});
