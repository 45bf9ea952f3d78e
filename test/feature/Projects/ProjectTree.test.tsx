import {screen} from '@testing-library/react-native';

import {selectRecords} from '../../../App/Database/SelectRecords';
import {createDelete, createUpdate} from '../../../App/Models/RecordChange';
import {selectLiveTempC} from '../../../App/Stores/Probe/Selectors';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {press, selectMenuItem, typeText} from '../../support/Interactions';
import {streamReadings} from '../../support/Pages/ProbePage';
import {openSampleProject, projectDetailPage as page} from '../../support/Pages/ProjectDetailPage';
import {projectsPage} from '../../support/Pages/ProjectsPage';
import {repeatReading, startMeasuring, startOnProject} from '../../support/Pages/WizardPage';
import {applyPulledChanges} from '../../support/PulledChanges';

const PATH = ['Section A', 'Floor 1', 'Room 101'];

describe('display', () => {
  it('collapses a location', async () => {
    await openSampleProject();

    await page.pressRow('Floor 1');

    expect(page.listRowNames()).toEqual(['Section A', 'Floor 1']);
  });

  it("shows a location's progress", async () => {
    await openSampleProject({tapCount: 4, statuses: ['passed', 'failed', 'passed']});

    expect(page.getRow('Floor 1')).toHaveTextContent(/2\/4/);
  });

  it('estimates the time left', async () => {
    await openSampleProject({tapCount: 6, statuses: ['passed', 'passed']});

    expect(screen.getByText('about 20 min left')).toBeOnTheScreen();
  });

  it('filters by status, down to taps in collapsed locations', async () => {
    await openSampleProject({tapCount: 40, statuses: ['pending', 'passed', 'passed', 'failed']});

    await press('1 failed', 'checkbox');

    expect(page.listRowNames()).toEqual(['Section A', 'Floor 1', 'Room 102', 'Shower']);
  });

  it('renders only the first rows of 2,000 filtered taps', async () => {
    await openSampleProject({tapCount: 2000});

    await press('2000 pending', 'checkbox');

    expect(page.listRows().length).toBeLessThan(50);
  });

  it('offers no editing in an archived project', async () => {
    await openSampleProject({project: {status: 'archived'}});

    expect(screen.getByText(/This project is archived/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Add|Actions for|Reorder|Start)/})).toBeNull();
  });

  it('opens the report of an archived project', async () => {
    const {app} = await openSampleProject({project: {status: 'archived'}});

    await press('Report');

    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Report');
  });

  it("starts a run from a location's menu", async () => {
    await openSampleProject({tapCount: 4});

    await page.selectLocationAction('Room 102', 'Start run here');

    expect(screen.getByText('Section A › Floor 1 › Room 102')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  // A render gives the row's host element a new props object.
  function watchRowRenders() {
    const rows = page.listRows().map(row => ({row, props: row.props}));
    return () =>
      rows
        .filter(({row, props}) => row.props !== props)
        .map(({row}) => row.props.accessibilityLabel);
  }

  it('re-renders no row for 60 readings', async () => {
    const app = await startOnProject();
    const listRenderedRows = watchRowRenders();

    await streamReadings(app, repeatReading(72, 60));

    expect(selectLiveTempC(app.store.getState())).toBe(72);
    expect(listRenderedRows()).toEqual([]);
  });

  it('re-renders no row for 60 readings of a run', async () => {
    const app = await startOnProject();
    const listRenderedRows = watchRowRenders();
    await press('Start disinfection run');
    await startMeasuring();

    await streamReadings(app, repeatReading(72, 60));

    expect(screen.getByText('2:01')).toBeOnTheScreen();
    expect(listRenderedRows()).toEqual([]);
  });

  it('re-renders only the changed row after a reload', async () => {
    const {app, sample} = await openSampleProject();
    const listRenderedRows = watchRowRenders();

    await applyPulledChanges(app, [createUpdate('tap', sample.taps[0]!.id, {label: 'Basin'})]);

    expect(listRenderedRows()).toEqual(['Basin, Pending']);
  });
});

describe('editing', () => {
  it('adds a room directly under the project', async () => {
    const {loadContents} = await openSampleProject();

    await page.addLocation('project', 'Add room', 'Boiler room');

    expect((await loadContents())?.locations).toContainEqual(
      expect.objectContaining({name: 'Boiler room', kind: 'room', parentId: null}),
    );
  });

  it('suggests the name that follows the last sibling', async () => {
    await openSampleProject();

    await selectMenuItem('Add to Floor 1', 'Add room');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 102');
  });

  it('shows a tap that was added to a collapsed room', async () => {
    await openSampleProject();
    await page.pressRow('Room 101');
    await press('Add tap to Room 101');
    await typeText('Label', 'Bath');

    await press('Save');

    expect(page.listRowNames()).toEqual([...PATH, 'Washbasin', 'Shower', 'Bath']);
  });

  it('renames a location', async () => {
    await openSampleProject();
    await page.selectLocationAction('Floor 1', 'Rename');
    await typeText('Name', 'Ground floor');

    await press('Save');

    expect(page.getRow('Ground floor')).toBeOnTheScreen();
  });

  it('closes the dialog of a location that a pull deleted', async () => {
    const {app, sample} = await openSampleProject();
    await page.selectLocationAction('Section A', 'Rename');

    await applyPulledChanges(app, [createDelete('location', sample.locations[0]!.id)]);

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it.each([
    {button: 'Move Shower up', expectedNames: ['Room 101', 'Shower', 'Washbasin', 'Room 102']},
    {button: 'Move Room 101 down', expectedNames: ['Room 102', 'Room 101', 'Washbasin', 'Shower']},
  ])('reorders with "$button"', async ({button, expectedNames}) => {
    await openSampleProject({tapCount: 4});
    await page.pressRow('Room 102');
    await press('Reorder');

    await press(button);

    expect(page.listRowNames().slice(2)).toEqual(expectedNames);
  });

  it('duplicates a floor with renumbered rooms and pending taps', async () => {
    await openSampleProject({statuses: ['passed', 'failed']});
    await page.selectLocationAction('Floor 1', 'Duplicate');

    await press('Duplicate');

    await page.pressRow('Floor 2');
    expect(page.getRow('Room 201')).toHaveAccessibleName('Room 201, 0 of 2 taps passed');
  });

  it('updates the count in the project list', async () => {
    const {sample} = await openSampleProject();
    await page.selectLocationAction('Room 101', 'Duplicate');
    await press('Duplicate');

    await press('Back');

    expect(projectsPage.queryCard(sample.project.name)).toHaveTextContent(/0 of 4 taps passed/);
  });
});

describe('deleting a location', () => {
  const OPTIONS = {tapCount: 4, statuses: ['passed', 'failed', 'skipped']} satisfies SampleOptions;

  it('names the number of taps and runs', async () => {
    await openSampleProject(OPTIONS);

    await page.selectLocationAction('Floor 1', 'Delete');

    expect(screen.getByText(/also deletes 4 taps and 2 runs/)).toBeOnTheScreen();
  });

  it('deletes its descendants and nothing else', async () => {
    const {app, loadContents} = await openSampleProject(OPTIONS);
    await page.selectLocationAction('Room 101', 'Delete');

    await press('Delete');

    const contents = await loadContents();
    expect(contents?.locations).toHaveLength(3);
    expect(contents?.taps).toHaveLength(2);
    expect(contents?.skips).toHaveLength(1);
    expect(await selectRecords(app.database, 'run', '1')).toEqual([]);
  });

  it('deletes nothing when the last statement of the cascade fails', async () => {
    const {app, loadContents} = await openSampleProject(OPTIONS);
    const contentsBefore = await loadContents();
    await app.database.sql.executeBatch([
      {sql: "CREATE TRIGGER failure BEFORE UPDATE ON skip BEGIN SELECT RAISE(ABORT, 'full'); END"},
    ]);
    await page.selectLocationAction('Floor 1', 'Delete');

    await press('Delete');

    expect(await loadContents()).toEqual(contentsBefore);
    expect(screen.getByText(/nothing was changed/, {hidden: true})).toBeOnTheScreen();
  });
});
