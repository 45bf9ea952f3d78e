import {screen} from '@testing-library/react-native';

import {selectRecord, selectRecords} from '../../../App/Database/SelectRecords';
import {createDelete} from '../../../App/Models/RecordChange';
import {press, typeText} from '../../support/Interactions';
import {
  failTap,
  loadRuns,
  passTap,
  startMeasuring,
  startOnChecklist,
  startOnProject,
} from '../../support/Pages/WizardPage';
import {applyPulledChanges} from '../../support/PulledChanges';

describe('order', () => {
  it('takes only the pending taps', async () => {
    await startOnChecklist({tapCount: 5, statuses: ['passed', 'pending', 'failed', 'skipped']});
    expect(screen.getByText('Tap 2 of 5')).toBeOnTheScreen();

    await press('Later');

    expect(screen.getByText('Tap 5 of 5')).toBeOnTheScreen();
  });

  it('starts at a chosen tap, whatever its status', async () => {
    const {navigateTo, sample} = await startOnProject({
      tapCount: 4,
      statuses: ['pending', 'failed'],
    });

    await navigateTo('RunWizard', {projectId: sample.project.id, tapId: sample.taps[1].id});

    expect(screen.getByText('Tap 2 of 4')).toBeOnTheScreen();
  });

  it('ends after the taps of a chosen location', async () => {
    const {navigateTo, sample} = await startOnProject({tapCount: 6});
    const locationId = sample.taps[2].locationId;
    await navigateTo('RunWizard', {projectId: sample.project.id, locationId});

    await press('Later');
    await press('Later');

    expect(screen.getByText('0 of 2 taps passed')).toBeOnTheScreen();
  });

  it('leaves out a tap that was deleted meanwhile', async () => {
    const app = await startOnChecklist({tapCount: 3});
    await applyPulledChanges(app, [createDelete('tap', app.sample.taps[1].id)]);

    await press('Later');

    expect(screen.getByText('Section A › Floor 1 › Room 102')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('offers the failed and deferred taps again', async () => {
    const app = await startOnChecklist({tapCount: 3, statuses: ['passed']});
    await failTap(app);
    await press('Next tap');
    await press('Later');

    await press('Measure 2 taps');

    expect(screen.getByText('Tap 2 of 3')).toBeOnTheScreen();
  });

  it.each([
    [['passed', 'passed'], 'All taps passed'],
    [['passed', 'skipped'], 'No taps left to measure'],
    [['passed', 'failed'], '1 tap still needs a run'],
  ] as const)('describes the statuses %j as "%s"', async (statuses, expectedTitle) => {
    const {navigateTo, sample} = await startOnProject({statuses: [...statuses]});

    await navigateTo('RunWizard', {projectId: sample.project.id});

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('skip', () => {
  it('needs a note', async () => {
    const {database} = await startOnChecklist();
    await press('Skip');
    await typeText('Reason', '  ');

    await press('Skip');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(await selectRecords(database, 'skip', '1')).toEqual([]);
  });

  it.each(['No access', 'Defective', 'Cold water only'])('stores the preset "%s"', async note => {
    const {database, sample} = await startOnChecklist();
    await press('Skip');
    await press(note);

    await press('Skip');

    expect(await selectRecords(database, 'skip', '1')).toMatchObject([
      {tapId: sample.taps[0].id, note},
    ]);
    expect(screen.getByText('Tap 2 of 2')).toBeOnTheScreen();
  });

  it('keeps the note and the tap when the write fails', async () => {
    const {services} = await startOnChecklist();
    await press('Skip');
    await typeText('Reason', 'Room locked');
    services.sqlDriver.isStorageFull = true;

    await press('Skip');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Room locked')).toBeOnTheScreen();
  });
});

describe('on a passed tap', () => {
  it.each([
    ['Retry', 'Measure this tap again?'],
    ['Skip', 'Skip a tap that has passed?'],
  ])('asks before %s', async (action, expectedQuestion) => {
    await passTap(await startOnChecklist());

    await press(action);

    expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
  });

  it('starts no run there until the user confirms', async () => {
    const app = await startOnProject({statuses: ['passed']});
    await app.navigateTo('RunWizard', {
      projectId: app.sample.project.id,
      tapId: app.sample.taps[0].id,
    });

    await startMeasuring();
    await press('Cancel');

    expect(await loadRuns(app)).toHaveLength(1);
  });

  it('saves a note', async () => {
    const app = await startOnChecklist();
    await passTap(app);

    await press('Note');
    await typeText('Note', 'Aerator replaced');
    await press('Save');

    expect((await selectRecord(app.database, 'tap', app.sample.taps[0].id)).notes).toBe(
      'Aerator replaced',
    );
  });
});
