import countBy from 'lodash/countBy';

import {loadProjectDeletion, loadTapDeletion} from '../../../App/Database/DeletionRepository';
import {writeRecords} from '../../../App/Database/WriteRecords';
import {createInsert} from '../../../App/Models/RecordChange';
import {createTestDatabase, seedProject} from '../../support/TestDatabase';

it('deletes every record of the project and none of another project', async () => {
  const database = await createTestDatabase();
  await seedProject(database, {project: {name: 'School'}, statuses: ['passed', 'skipped']});
  const {project, taps} = await seedProject(database, {statuses: ['passed', 'skipped']});
  const projectId = project.id;
  await writeRecords(database, projectId, [
    createInsert('contact', {
      id: 'contact',
      projectId,
      name: 'Caretaker',
      role: null,
      phone: null,
      email: null,
      sortIndex: 0,
    }),
    createInsert('photo', {
      id: 'photo',
      tapId: taps[0]!.id,
      takenAt: 0,
      remoteKey: null,
      localUri: null,
      uploadState: 'pending',
    }),
    createInsert('report', {
      id: 'report',
      projectId,
      createdAt: 0,
      language: 'en',
      tapCount: 2,
      passedCount: 1,
      resultsHash: '',
      remoteKey: null,
      fileUri: null,
    }),
  ]);

  const changes = await loadProjectDeletion(database, projectId);

  expect(countBy(changes, 'entity')).toEqual({
    project: 1,
    contact: 1,
    report: 1,
    location: 3,
    tap: 2,
    run: 1,
    skip: 1,
    photo: 1,
  });
});

it('finds the skips of more taps than one query takes', async () => {
  const database = await createTestDatabase();
  const {taps} = await seedProject(database, {
    tapCount: 1200,
    statuses: Array(1200).fill('skipped'),
  });

  const changes = await loadTapDeletion(
    database,
    taps.map(tap => tap.id),
  );

  expect(countBy(changes, 'entity')).toEqual({tap: 1200, skip: 1200});
});
