import {screen} from '@testing-library/react-native';

import {selectRecord, selectRecords} from '../../App/Database/SelectRecords';
import {createDelete, createInsert, createUpdate} from '../../App/Models/RecordChange';
import type {Tap} from '../../App/Models/Records';
import {SAMPLE_START_MS} from '../../dev/SampleData/SampleProject';
import {buildSampleRun} from '../../dev/SampleData/SampleRuns';
import {press, typeText} from '../support/Interactions';
import {openTapEditor, tapEditorPage} from '../support/Pages/TapEditorPage';
import {applyPulledChanges} from '../support/PulledChanges';
import {createTestDevice, startApp} from '../support/TestApp';
import {seedProject} from '../support/TestDatabase';

const COMPLETED = {project: {status: 'completed', completedAt: SAMPLE_START_MS}} as const;

describe('creating a tap', () => {
  /** Opens the editor for a room that has one tap, labelled "Washbasin". */
  async function openNewTapEditor() {
    const device = await createTestDevice();
    const {taps} = await seedProject(device.database, {tapCount: 1});
    const {projectId, locationId, id: siblingId} = taps[0] as Tap;
    const app = await startApp(device);
    await app.navigateTo('TapEditor', {projectId, locationId});
    const loadNewTaps = () => selectRecords(device.database, 'tap', 'id != ?', [siblingId]);
    return {app, locationId, loadNewTaps};
  }

  it('stores the tap after its siblings and closes', async () => {
    const {app, locationId, loadNewTaps} = await openNewTapEditor();
    await tapEditorPage.selectType('Kitchen sink');
    await typeText('Label', '  Tea   kitchen ');
    await typeText('Notes', 'Mixer is stiff');

    await press('Save');

    expect(await loadNewTaps()).toMatchObject([
      {
        label: 'Tea kitchen',
        type: 'kitchenSink',
        notes: 'Mixer is stiff',
        locationId,
        sortIndex: 1,
      },
    ]);
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });

  it('numbers a default label that a sibling already has', async () => {
    await openNewTapEditor();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Washbasin 2');
  });

  it('takes the label from the chosen type', async () => {
    await openNewTapEditor();

    await tapEditorPage.selectType('Shower');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Shower');
  });

  it('keeps an edited label when the type changes', async () => {
    await openNewTapEditor();
    await typeText('Label', 'Basin left');

    await tapEditorPage.selectType('Shower');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Basin left');
  });

  it('refuses a blank label', async () => {
    const {loadNewTaps} = await openNewTapEditor();
    await typeText('Label', '  ');

    await press('Save');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(await loadNewTaps()).toEqual([]);
  });

  it('refuses a location that a sync deleted', async () => {
    const {app, locationId, loadNewTaps} = await openNewTapEditor();
    await applyPulledChanges(app, [createDelete('location', locationId)]);

    await press('Save');

    expect(screen.getByText(/This location was deleted/)).toBeOnTheScreen();
    expect(await loadNewTaps()).toEqual([]);
  });

  it('keeps the input when the write fails', async () => {
    const {app} = await openNewTapEditor();
    await typeText('Label', 'Basin left');
    app.services.sqlDriver.isStorageFull = true;

    await press('Save');

    expect(app.store.getState().notice.latest?.tone).toBe('negative');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Basin left');
  });

  it('continues with the stored tap after adding a photo', async () => {
    const {loadNewTaps} = await openNewTapEditor();
    await press('Save and add a photo');
    await press('Take photo');
    await press('Use photo');
    expect(screen.getByRole('button', {name: 'Photo 1 of 1'})).toBeOnTheScreen();

    await press('Save');

    expect(await loadNewTaps()).toHaveLength(1);
  });
});

describe('editing a tap', () => {
  it('moves the tap to the end of the chosen location', async () => {
    const {sample, loadTap} = await openTapEditor({tapCount: 4});
    await tapEditorPage.selectLocation('Room 102');

    await press('Save');

    expect(await loadTap()).toMatchObject({locationId: sample.taps[2]?.locationId, sortIndex: 2});
  });

  it('renders only a few of 1,000 locations', async () => {
    await openTapEditor({tapCount: 2000});

    await tapEditorPage.openLocationPicker();

    expect(screen.getAllByRole('radio', {name: /^Section/}).length).toBeLessThan(50);
  });

  it('asks before discarding an edit', async () => {
    await openTapEditor();
    await typeText('Notes', 'Mixer is stiff');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('merges an edit with a change that a sync made to another field', async () => {
    const {app, tap, loadTap} = await openTapEditor();
    await typeText('Notes', 'Mixer is stiff');
    await applyPulledChanges(app, [createUpdate('tap', tap.id, {label: 'Basin left'})]);

    await press('Save');

    expect(await loadTap()).toMatchObject({label: 'Basin left', notes: 'Mixer is stiff'});
  });

  it('still guards an edit after a sync changed another field', async () => {
    const {app, tap} = await openTapEditor();
    await typeText('Notes', 'Mixer is stiff');
    await applyPulledChanges(app, [createUpdate('tap', tap.id, {label: 'Basin left'})]);

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says when a sync deleted the tap', async () => {
    const {app, tap} = await openTapEditor();

    await applyPulledChanges(app, [createDelete('tap', tap.id)]);

    expect(screen.getByText('This tap was deleted')).toBeOnTheScreen();
  });

  it('leaves a completed project completed when only the notes change', async () => {
    const {app, tap, loadTap} = await openTapEditor(COMPLETED);
    await typeText('Notes', 'Mixer is stiff');

    await press('Save');

    expect((await loadTap())?.notes).toBe('Mixer is stiff');
    expect((await selectRecord(app.database, 'project', tap.projectId))?.status).toBe('completed');
  });

  it('saves nothing when reopening a completed project is declined', async () => {
    const {tap, loadTap} = await openTapEditor(COMPLETED);
    await typeText('Label', 'Basin left');
    await press('Save');

    await press('Cancel');

    expect(await loadTap()).toEqual(tap);
  });
});

describe('starting a run', () => {
  it('saves the edits and opens the wizard at this tap', async () => {
    const {app, tap, loadTap} = await openTapEditor();
    await typeText('Label', 'Basin left');

    await press('Start run');

    expect((await loadTap())?.label).toBe('Basin left');
    expect(app.navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RunWizard',
      params: {tapId: tap.id},
    });
  });

  it('asks only once to reopen a completed project', async () => {
    const {app} = await openTapEditor(COMPLETED);
    await typeText('Label', 'Basin left');
    await press('Start run');

    await press('Reopen');

    expect(app.navigationRef.getCurrentRoute()?.name).toBe('RunWizard');
  });

  it('shows a note that was written during the run', async () => {
    const {app, tap} = await openTapEditor();
    await typeText('Notes', 'Before the run');
    await press('Start run');

    await applyPulledChanges(app, [createUpdate('tap', tap.id, {notes: 'During the run'})]);

    const notesField = screen.getByLabelText('Notes', {includeHiddenElements: true});
    expect(notesField).toHaveDisplayValue('During the run');
  });
});

describe('the history', () => {
  async function openTapWithRetry() {
    const {app, tap} = await openTapEditor({statuses: ['failed']});
    const retry = buildSampleRun({
      id: 'retry',
      tapId: tap.id,
      attemptNo: 2,
      isSimulated: false,
      result: 'passed',
      startedWaitAt: SAMPLE_START_MS + 600_000,
    });
    await applyPulledChanges(app, [createInsert('run', retry)]);
  }

  it('lists every attempt, newest first', async () => {
    await openTapWithRetry();

    const headings = screen.getAllByText(/^Attempt/).map(heading => heading.props.children);
    expect(headings).toEqual(['Attempt 2', 'Attempt 1']);
  });

  it('draws a curve for each attempt', async () => {
    await openTapWithRetry();

    expect(screen.getAllByLabelText(/^Temperature curve/)).toHaveLength(2);
  });

  it('gives the tap the status of its latest attempt', async () => {
    await openTapWithRetry();

    expect(screen.getByTestId('tap-status')).toHaveTextContent(/Passed/);
  });

  it('shows the reason of a skip', async () => {
    await openTapEditor({statuses: ['skipped']});

    expect(screen.getByTestId('tap-status')).toHaveTextContent(/No access.*Skipped/);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('marks a run with isSimulated %s %i times', async (isSimulated, expectedCount) => {
    await openTapEditor({statuses: ['passed'], isSimulated});

    expect(screen.queryAllByText(/not a real measurement/)).toHaveLength(expectedCount);
  });
});

describe('deleting a tap', () => {
  it('names the runs in the confirmation', async () => {
    await openTapEditor({statuses: ['passed']});

    await press('Delete tap');

    expect(screen.getByText(/its 1 run,/)).toBeOnTheScreen();
  });

  it('deletes the tap with its runs and closes', async () => {
    const {app, tap, loadTap} = await openTapEditor({statuses: ['passed']});
    await typeText('Notes', 'Unsaved');
    await press('Delete tap');

    await press('Delete');

    expect(await loadTap()).toBeNull();
    expect(await selectRecords(app.database, 'run', 'tapId = ?', [tap.id])).toEqual([]);
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('Projects');
  });
});

describe('in an archived project', () => {
  const ARCHIVED = {project: {status: 'archived'}} as const;

  it.each(['Label', 'Notes'])('makes the field %s read-only', async label => {
    await openTapEditor(ARCHIVED);

    expect(screen.getByLabelText(label)).toHaveProp('readOnly', true);
  });

  it('offers no action but going back', async () => {
    await openTapEditor(ARCHIVED);

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', {name: 'Back'})]);
  });
});
