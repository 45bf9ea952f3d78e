import {fireEvent, screen} from '@testing-library/react-native';

import {selectRecords} from '../../../App/Database/SelectRecords';
import {createUpdate} from '../../../App/Models/RecordChange';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {advanceTime, press, typeText} from '../../support/Interactions';
import {COMPLETED_SAMPLE, projectDetailPage} from '../../support/Pages/ProjectDetailPage';
import {projectsPage} from '../../support/Pages/ProjectsPage';
import {applyPulledChanges, markPullIncomplete} from '../../support/PulledChanges';
import {createTestDevice, startApp} from '../../support/TestApp';
import {seedProject} from '../../support/TestDatabase';

const NAME = 'Care home Lindenhof';

async function startWithProjects(...projectOptions: SampleOptions[]) {
  const device = await createTestDevice();
  const samples = [];
  for (const options of projectOptions) {
    samples.push(await seedProject(device.database, options));
  }
  return {...(await startApp(device)), samples};
}

it('shows the customer and the passed count on a card', async () => {
  await startWithProjects({tapCount: 4, statuses: ['passed', 'failed', 'skipped']});

  expect(projectsPage.queryCard(NAME)).toHaveTextContent(/Lindenhof gGmbH.*1 of 4 taps passed/);
});

it('counts the taps of a project beyond the first page', async () => {
  const names = Array.from({length: 20}, (_, index) => `Building ${index}`);
  await startWithProjects(...names.map((name, index) => ({project: {name, createdAt: -index}})));
  await advanceTime(10);

  await typeText('Search name or customer', 'Building 19');

  expect(projectsPage.queryCard('Building 19')).toHaveTextContent(/0 of 2 taps passed/);
});

it('labels a completed project', async () => {
  await startWithProjects(COMPLETED_SAMPLE);

  expect(projectsPage.queryCard(NAME)).toHaveTextContent(/Completed/);
});

it('shows the open taps instead of "Completed" when a completed project has some', async () => {
  await startWithProjects({...COMPLETED_SAMPLE, statuses: ['passed', 'failed']});

  expect(projectsPage.queryCard(NAME)).toHaveTextContent(/1 tap open again/);
  expect(screen.queryByText('Completed')).toBeNull();
});

it('filters the cards by the search text', async () => {
  await startWithProjects({}, {project: {name: 'School', customerName: 'Müller GmbH'}});

  await typeText('Search name or customer', 'muller');

  expect(projectsPage.queryCard('School')).toBeOnTheScreen();
  expect(projectsPage.queryCard(NAME)).toBeNull();
});

it('offers the archive when no active project matches', async () => {
  await startWithProjects({}, {project: {name: 'School', status: 'archived'}});
  await typeText('Search name or customer', 'school');

  await press('Search the archive');

  expect(projectsPage.queryCard('School')).toBeOnTheScreen();
});

it('does not claim "No projects yet" when all projects are archived', async () => {
  await startWithProjects({project: {status: 'archived'}});

  expect(screen.getByText('No active projects')).toBeOnTheScreen();
});

it('does not claim "No projects yet" during an incomplete pull', async () => {
  const device = await createTestDevice();
  await markPullIncomplete(device.database);

  await startApp(device);

  expect(screen.getByText('Waiting for your projects')).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();
});

it('shows a pulled change', async () => {
  const app = await startWithProjects({});

  await applyPulledChanges(app, [
    createUpdate('project', app.samples[0]!.project.id, {name: 'School'}),
  ]);

  expect(projectsPage.queryCard('School')).toBeOnTheScreen();
});

it('loads the list again after a failed query', async () => {
  const {database} = await startWithProjects({project: {status: 'archived'}});
  await database.sql.executeBatch([{sql: 'ALTER TABLE skip RENAME TO unavailable'}]);
  await projectsPage.openTab('Archived');
  await database.sql.executeBatch([{sql: 'ALTER TABLE unavailable RENAME TO skip'}]);

  await press('Try again');

  expect(projectsPage.queryCard(NAME)).toBeOnTheScreen();
});

it('opens the menu on a long press', async () => {
  await startWithProjects({});

  fireEvent(projectsPage.queryCard(NAME)!, 'longPress');
  await advanceTime(0);

  expect(screen.getByRole('menuitem', {name: 'Archive'})).toBeOnTheScreen();
  expect(screen.getByRole('menuitem', {name: 'Delete'})).toBeOnTheScreen();
});

it.each(['active', 'archived'] as const)(
  'deletes an %s project after confirmation',
  async status => {
    const {database} = await startWithProjects({project: {status}});
    await projectsPage.openTab(status === 'active' ? 'Active' : 'Archived');
    await projectsPage.selectAction(NAME, 'Delete');

    await press('Delete');

    expect(projectsPage.queryCard(NAME)).toBeNull();
    expect(await selectRecords(database, 'tap', '1')).toEqual([]);
  },
);

it.each(['Archive', 'Delete'])('keeps the project when "%s" is cancelled', async action => {
  await startWithProjects({});
  await projectsPage.selectAction(NAME, action);

  await press('Cancel');

  expect(projectsPage.queryCard(NAME)).toBeOnTheScreen();
});

it.each([
  {completedAt: null, expectedStatus: 'active'},
  {completedAt: 1000, expectedStatus: 'completed'},
])('unarchives to the status $expectedStatus', async ({completedAt, expectedStatus}) => {
  const {database} = await startWithProjects({project: {status: 'archived', completedAt}});
  await projectsPage.openTab('Archived');

  await projectsPage.selectAction(NAME, 'Unarchive');

  expect(await selectRecords(database, 'project', '1')).toMatchObject([{status: expectedStatus}]);
});

describe('repeating an archived project', () => {
  async function repeatArchivedProject() {
    const app = await startWithProjects({
      project: {status: 'archived', completedAt: 1000, heaterReset: true},
      statuses: ['passed', 'skipped'],
    });
    await projectsPage.openTab('Archived');
    await projectsPage.selectAction(NAME, 'Repeat project');
    await typeText('Project name', 'Lindenhof 2028');
    await press('Create');
    return app;
  }

  it('opens the same structure with all taps pending', async () => {
    await repeatArchivedProject();

    expect(projectDetailPage.listRowNames()).toEqual([
      'Section A',
      'Floor 1',
      'Room 101',
      'Washbasin',
      'Shower',
    ]);
    expect(screen.getByText('2 pending')).toBeOnTheScreen();
  });

  it('keeps the customer and resets the completion', async () => {
    const {database} = await repeatArchivedProject();

    expect(await selectRecords(database, 'project', "name = 'Lindenhof 2028'")).toMatchObject([
      {customerName: 'Lindenhof gGmbH', status: 'active', completedAt: null, heaterReset: null},
    ]);
  });

  it('returns to the Active tab', async () => {
    await repeatArchivedProject();

    await press('Back');

    expect(projectsPage.queryCard('Lindenhof 2028')).toBeOnTheScreen();
  });
});
