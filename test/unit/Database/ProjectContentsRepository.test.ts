import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import {
  loadContentsPatch,
  loadProjectContents,
} from '../../../App/Database/ProjectContentsRepository';
import {writeRecords} from '../../../App/Database/WriteRecords';
import {applyContentsPatch} from '../../../App/Models/ContentsPatch';
import {
  createDelete,
  createInsert,
  createUpdate,
  type RecordChange,
} from '../../../App/Models/RecordChange';
import type {ProjectContents} from '../../../App/Models/Records';
import type {SampleProject} from '../../../dev/SampleData/SampleProject';
import {createTestDatabase, seedProject} from '../../support/TestDatabase';

type BuildChanges = (sample: SampleProject) => RecordChange[];

async function writeAndPatch(buildChanges: BuildChanges) {
  const database = await createTestDatabase();
  const sample = await seedProject(database, {tapCount: 4, statuses: ['passed', 'skipped']});
  const projectId = sample.project.id;
  const previous = await loadProjectContents(database, projectId);
  const changes = buildChanges(sample);
  await writeRecords(database, projectId, changes);
  return {
    previous,
    patched: applyContentsPatch(previous, await loadContentsPatch(database, projectId, changes)),
    reloaded: await loadProjectContents(database, projectId),
  };
}

function sortLists(contents: ProjectContents) {
  return mapValues(contents, value => (Array.isArray(value) ? sortBy(value, 'id') : value));
}

it.each<[string, BuildChanges]>([
  ['a renamed tap', ({taps}) => [createUpdate('tap', taps[0].id, {label: 'Basin'})]],
  ['a new run', ({runs}) => [createInsert('run', {...runs[0], id: 'new'})]],
  ['a running run', ({runs}) => [createInsert('run', {...runs[0], id: 'new', result: 'running'})]],
  [
    'a deleted tap and skip',
    ({taps, skips}) => [createDelete('tap', taps[1].id), createDelete('skip', skips[0].id)],
  ],
  ['a renamed project', ({project}) => [createUpdate('project', project.id, {name: 'Annex'})]],
  [
    '1,200 new taps',
    ({taps}) =>
      Array.from({length: 1200}, (_, index) =>
        createInsert('tap', {...taps[0], id: `new-${index}`}),
      ),
  ],
])('patches the contents after %s as a full reload would', async (_name, buildChanges) => {
  const {patched, reloaded} = await writeAndPatch(buildChanges);
  expect(sortLists(patched)).toEqual(sortLists(reloaded));
});

it('keeps the identity of the taps after a new run', async () => {
  const {previous, patched} = await writeAndPatch(({runs}) => [
    createInsert('run', {...runs[0], id: 'new'}),
  ]);
  expect(patched.taps).toBe(previous.taps);
});
