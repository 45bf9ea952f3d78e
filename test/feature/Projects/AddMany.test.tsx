import {screen} from '@testing-library/react-native';

import {createDelete} from '../../../App/Models/RecordChange';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {press, selectMenuItem, typeText} from '../../support/Interactions';
import {
  COMPLETED_SAMPLE,
  openSampleProject,
  projectDetailPage,
} from '../../support/Pages/ProjectDetailPage';
import {getFieldError} from '../../support/Pages/ProjectEditorPage';
import {applyPulledChanges} from '../../support/PulledChanges';

async function enterRange(first: string, last: string, options?: SampleOptions) {
  const opened = await openSampleProject(options);
  await selectMenuItem('Add to Floor 1', 'Add many');
  await typeText('First number', first);
  await typeText('Last number', last);
  return opened;
}

it('previews the counts and the names', async () => {
  await enterRange('102', '116');

  await press('More: Shower');

  expect(screen.getByText('15 rooms, 30 taps')).toBeOnTheScreen();
  expect(screen.getByText('Room 102 to Room 116')).toBeOnTheScreen();
});

it('adds the rooms with their taps after the existing ones', async () => {
  await enterRange('08', '10');

  await press('Add');

  expect(projectDetailPage.listRowNames().slice(-3)).toEqual(['Room 08', 'Room 09', 'Room 10']);
  expect(projectDetailPage.getRow('Room 10')).toHaveTextContent(/0\/1/);
});

it('adds units', async () => {
  const {loadContents} = await enterRange('1', '1');
  await press('Units', 'radio');

  await press('Add');

  expect((await loadContents())?.locations).toContainEqual(
    expect.objectContaining({kind: 'unit', name: 'Unit 1'}),
  );
});

it.each([
  {first: '115', last: '101', expectedError: /must not be lower than the first/},
  {first: '1', last: '501', expectedError: /at most 500/},
])('refuses the range $first to $last', async ({first, last, expectedError}) => {
  const {loadContents} = await enterRange(first, last);

  await press('Add');

  expect(getFieldError('Last number')).toHaveTextContent(expectedError);
  expect((await loadContents())?.locations).toHaveLength(3);
});

it('clears the range error when the first number is corrected', async () => {
  await enterRange('115', '110');
  await press('Add');

  await typeText('First number', '105');

  expect(getFieldError('Last number')).toBeNull();
});

it('warns about a name that already exists', async () => {
  await enterRange('101', '103');

  expect(screen.getByText(/“Room 101” already exists/)).toBeOnTheScreen();
});

it('adds nothing when a statement in the middle fails', async () => {
  const {app, loadContents} = await enterRange('201', '215');
  const contentsBefore = await loadContents();
  await app.database.sql.executeBatch([
    {
      sql: `CREATE TRIGGER failure BEFORE INSERT ON location WHEN NEW.name = 'Room 210'
            BEGIN SELECT RAISE(ABORT, 'full'); END`,
    },
  ]);

  await press('Add');

  expect(await loadContents()).toEqual(contentsBefore);
  expect(screen.getByLabelText('Last number')).toHaveDisplayValue('215');
});

it('reopens a completed project after confirmation', async () => {
  const {loadContents} = await enterRange('102', '103', COMPLETED_SAMPLE);
  await press('Add');

  await press('Reopen');

  expect((await loadContents())?.project.status).toBe('active');
});

it('says so when a pull deleted the parent', async () => {
  const {app, sample} = await enterRange('102', '103');

  await applyPulledChanges(app, [createDelete('location', sample.locations[0]!.id)]);

  expect(screen.getByText('This part of the building was deleted')).toBeOnTheScreen();
});
