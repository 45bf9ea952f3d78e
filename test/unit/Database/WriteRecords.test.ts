import {selectRecord} from '../../../App/Database/SelectRecords';
import type {UserDatabase} from '../../../App/Database/UserDatabase';
import {writeRecords} from '../../../App/Database/WriteRecords';
import {ArchivedProjectError} from '../../../App/Models/ProjectWriteRules';
import {
  createDelete,
  createInsert,
  createUpdate,
  type RecordChange,
} from '../../../App/Models/RecordChange';
import type {Entity, ProjectStatus} from '../../../App/Models/Records';
import {systemClock} from '../../../App/Services/Clock';
import type {SampleProject} from '../../../dev/SampleData/SampleProject';
import {createTestDatabase, seedProject} from '../../support/TestDatabase';

const NOW_MS = Date.UTC(2027, 0, 12);
const frozenClock = {...systemClock, getInstant: () => ({monotonicMs: 0, wallMs: NOW_MS})};

/** A synced project with one passed tap, a photo and a running run. */
async function createFixture(status: ProjectStatus = 'active') {
  const database = await createTestDatabase(frozenClock);
  const sample = await seedProject(database, {statuses: ['passed']});
  const writeChanges = (...changes: RecordChange[]) =>
    writeRecords(database, sample.project.id, changes);
  await writeChanges(
    createInsert('run', {...sample.runs[0], id: 'running', result: 'running'}),
    createInsert('photo', {
      id: 'photo',
      tapId: sample.taps[0].id,
      takenAt: NOW_MS,
      remoteKey: null,
      localUri: null,
      uploadState: 'pending',
    }),
    createUpdate('project', sample.project.id, {status, heaterReset: true}),
  );
  await database.sql.executeBatch(
    ['tap', 'photo'].map(table => ({sql: `UPDATE ${table} SET isUnsynced = 0`})),
  );
  return {database, sample, writeChanges, tapId: sample.taps[0].id};
}

async function readSyncColumns(database: UserDatabase, entity: Entity, id: string) {
  const sql = `SELECT updatedAt, isUnsynced FROM ${entity} WHERE id = ?`;
  return (await database.sql.query(sql, [id]))[0];
}

type ChangeCase = [name: string, buildChange: (sample: SampleProject) => RecordChange];

const STRUCTURE_CHANGES: ChangeCase[] = [
  ['a new tap', ({taps}) => createInsert('tap', {...taps[0], id: 'new'})],
  ['a renamed location', ({locations}) => createUpdate('location', locations[0].id, {name: 'B'})],
  ['a deleted tap', ({taps}) => createDelete('tap', taps[0].id)],
  ['a new run', ({runs}) => createInsert('run', {...runs[0], id: 'new'})],
];

it('reads a run back as it was written', async () => {
  const {database, sample} = await createFixture();
  expect(await selectRecord(database, 'run', sample.runs[0].id)).toEqual(sample.runs[0]);
});

it('marks an update as unsynced and later than the previous version', async () => {
  const {database, writeChanges, tapId} = await createFixture();
  await writeChanges(createUpdate('tap', tapId, {label: 'Basin'}));
  expect(await readSyncColumns(database, 'tap', tapId)).toEqual({
    updatedAt: NOW_MS + 1,
    isUnsynced: 1,
  });
});

it('stamps with the clock corrected by the server offset', async () => {
  const {database, writeChanges, tapId} = await createFixture();
  await database.sql.executeBatch([{sql: 'UPDATE syncState SET clockOffsetMs = 60000'}]);
  await writeChanges(createUpdate('tap', tapId, {label: 'Basin'}));
  expect((await readSyncColumns(database, 'tap', tapId)).updatedAt).toBe(NOW_MS + 60_000);
});

it('does not mark a change of local columns', async () => {
  const {database, writeChanges} = await createFixture();
  await writeChanges(createUpdate('photo', 'photo', {localUri: 'photo.jpg'}));
  expect(await readSyncColumns(database, 'photo', 'photo')).toEqual({
    updatedAt: NOW_MS,
    isUnsynced: 0,
  });
});

it('applies nothing when one change fails', async () => {
  const {database, sample, writeChanges, tapId} = await createFixture();
  const duplicateInsert = createInsert('tap', sample.taps[0]);
  await expect(
    writeChanges(createUpdate('tap', tapId, {label: 'Basin'}), duplicateInsert),
  ).rejects.toThrow('UNIQUE');
  expect((await selectRecord(database, 'tap', tapId)).label).toBe('Washbasin');
});

it('leaves a finished run unchanged', async () => {
  const {database, sample, writeChanges} = await createFixture();
  await writeChanges(createUpdate('run', sample.runs[0].id, {result: 'failed'}));
  expect((await selectRecord(database, 'run', sample.runs[0].id)).result).toBe('passed');
});

describe('in an archived project', () => {
  it.each<ChangeCase>([
    ...STRUCTURE_CHANGES,
    ['a note', ({taps}) => createUpdate('tap', taps[0].id, {notes: 'Note'})],
    ['a renamed project', ({project}) => createUpdate('project', project.id, {name: 'B'})],
    ['a deleted run', ({runs}) => createDelete('run', runs[0].id)],
  ])('refuses %s', async (_name, buildChange) => {
    const {sample, writeChanges} = await createFixture('archived');
    await expect(writeChanges(buildChange(sample))).rejects.toThrow(ArchivedProjectError);
  });

  it.each<ChangeCase>([
    ['unarchiving', ({project}) => createUpdate('project', project.id, {status: 'active'})],
    ['deleting the project', ({project}) => createDelete('project', project.id)],
    [
      'an upload result',
      () => createUpdate('photo', 'photo', {remoteKey: 'ab', uploadState: 'done'}),
    ],
    ['the result of an earlier run', () => createUpdate('run', 'running', {result: 'passed'})],
  ])('accepts %s', async (_name, buildChange) => {
    const {sample, writeChanges} = await createFixture('archived');
    await expect(writeChanges(buildChange(sample))).resolves.toBeUndefined();
  });
});

describe('in a completed project', () => {
  it.each(STRUCTURE_CHANGES)('reopens the project on %s', async (_name, buildChange) => {
    const {database, sample, writeChanges} = await createFixture('completed');
    await writeChanges(buildChange(sample));
    expect(await selectRecord(database, 'project', sample.project.id)).toMatchObject({
      status: 'active',
      heaterReset: null,
    });
  });

  it('keeps the project completed on a note', async () => {
    const {database, sample, writeChanges, tapId} = await createFixture('completed');
    await writeChanges(createUpdate('tap', tapId, {notes: 'Note'}));
    expect((await selectRecord(database, 'project', sample.project.id)).status).toBe('completed');
  });
});
