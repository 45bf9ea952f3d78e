import fc from 'fast-check';

import {loadProjectContents} from '../../../App/Database/ProjectContentsRepository';
import {loadProgress, loadProjects} from '../../../App/Database/ProjectListRepository';
import {writeRecords} from '../../../App/Database/WriteRecords';
import {buildLocationTree, listTapsInTreeOrder} from '../../../App/Models/LocationTree';
import {createDelete, createInsert, type RecordChange} from '../../../App/Models/RecordChange';
import {countStatuses, getTapStatus, groupHistoryByTap} from '../../../App/Models/TapStatus';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';
import {createTestDatabase, seedProject} from '../../support/TestDatabase';

const SAMPLE = buildSampleProject({statuses: ['passed', 'skipped']});

const deletedArbitrary = fc.nat(7).map(value => value === 0);

// The small ranges produce ties, cycles, missing parents and taps without history.
const entryArbitrary = fc.record({
  result: fc.constantFrom('passed', 'failed', 'aborted', 'running', 'skip'),
  sortTimestamp: fc.nat(2),
  isDeleted: deletedArbitrary,
});
const tapArbitrary = fc.record({
  history: fc.array(entryArbitrary, {maxLength: 4}),
  isDeleted: deletedArbitrary,
});
const locationsArbitrary = fc.array(
  fc.record({
    parentIndex: fc.option(fc.nat(5), {freq: 2}),
    taps: fc.array(tapArbitrary, {maxLength: 4}),
    isDeleted: deletedArbitrary,
  }),
  {maxLength: 6},
);

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function addDeletion(insert: RecordChange, isDeleted: boolean): RecordChange[] {
  return isDeleted ? [insert, createDelete(insert.entity, insert.id)] : [insert];
}

function buildTapChanges(tapId: string, locationId: string, tap: Generated<typeof tapArbitrary>) {
  const historyChanges = tap.history.flatMap(({result, sortTimestamp, isDeleted}, index) => {
    const fields = {id: `${tapId}/${index}`, tapId, sortTimestamp};
    const insert =
      result === 'skip'
        ? createInsert('skip', {...SAMPLE.skips[0]!, ...fields})
        : createInsert('run', {...SAMPLE.runs[0]!, ...fields, result});
    return addDeletion(insert, isDeleted);
  });
  const tapInsert = createInsert('tap', {...SAMPLE.taps[0]!, id: tapId, locationId});
  return [...addDeletion(tapInsert, tap.isDeleted), ...historyChanges];
}

function buildChanges(locations: Generated<typeof locationsArbitrary>): RecordChange[] {
  return locations.flatMap(({parentIndex, taps, isDeleted}, index) => {
    const id = String(index);
    const parentId = parentIndex === null ? null : String(parentIndex);
    return [
      ...addDeletion(createInsert('location', {...SAMPLE.locations[0]!, id, parentId}), isDeleted),
      ...taps.flatMap((tap, tapIndex) => buildTapChanges(`${id}/${tapIndex}`, id, tap)),
    ];
  });
}

it('counts in SQL exactly as LocationTree and TapStatus do', async () => {
  const projectId = SAMPLE.project.id;
  await fc.assert(
    fc.asyncProperty(locationsArbitrary, async generatedLocations => {
      const database = await createTestDatabase();
      await writeRecords(database, null, [
        createInsert('project', SAMPLE.project),
        ...buildChanges(generatedLocations),
      ]);
      const {locations, taps, runs, skips} = (await loadProjectContents(database, projectId))!;
      const historyByTapId = groupHistoryByTap(runs, skips);
      const statuses = listTapsInTreeOrder(buildLocationTree(locations, taps)).map(({tap}) =>
        getTapStatus(historyByTapId.get(tap.id)),
      );

      const progressById = await loadProgress(database, [projectId]);

      expect(progressById[projectId]?.counts).toEqual(countStatuses(statuses));
    }),
    {seed: 551, numRuns: 200},
  );
});

it('gives each project the time of its own latest result', async () => {
  const database = await createTestDatabase();
  const started = await seedProject(database, {statuses: ['passed', 'skipped']});
  const unstarted = await seedProject(database, {project: {name: 'School'}});

  const progressById = await loadProgress(database, [started.project.id, unstarted.project.id]);

  expect(progressById).toMatchObject({
    [started.project.id]: {lastResultAt: started.skips[0]?.sortTimestamp},
    [unstarted.project.id]: {lastResultAt: null},
  });
});

it('lists active and completed projects in the Active tab, newest first', async () => {
  const database = await createTestDatabase();
  await seedProject(database, {project: {name: 'Older', createdAt: 1}});
  await seedProject(database, {project: {name: 'Newer', createdAt: 2, status: 'completed'}});
  await seedProject(database, {project: {name: 'Archived', status: 'archived'}});

  const projects = await loadProjects(database, 'active');

  expect(projects.map(project => project.name)).toEqual(['Newer', 'Older']);
});
