import {fireEvent, screen, within} from '@testing-library/react-native';

import {createInsert} from '../../../App/Models/RecordChange';
import {getActiveLayer, press, typeText} from '../../support/Interactions';
import {
  COMPLETED_SAMPLE,
  openSampleProject,
  projectDetailPage as page,
} from '../../support/Pages/ProjectDetailPage';
import {projectsPage} from '../../support/Pages/ProjectsPage';
import {applyPulledChanges, markPullIncomplete} from '../../support/PulledChanges';
import {createTestDevice, startApp} from '../../support/TestApp';
import {seedProject} from '../../support/TestDatabase';

function answerQuestion(question: string, answer: 'Yes' | 'No') {
  fireEvent.press(within(screen.getByLabelText(question)).getByRole('radio', {name: answer}));
}

describe('completing', () => {
  it('stores the closing work, whatever the answers', async () => {
    const {loadContents} = await openSampleProject({statuses: ['passed', 'passed']});
    await press('Mark completed');
    answerQuestion('Is the water heater set back?', 'Yes');
    answerQuestion('Has the hot water been run off?', 'No');

    await press('Complete');

    expect((await loadContents())?.project).toMatchObject({
      status: 'completed',
      completedAt: expect.any(Number),
      heaterReset: true,
      scaldProtectionRestored: null,
      hotWaterDrained: false,
    });
  });

  it('warns that a skipped tap leaves the system not fully disinfected', async () => {
    await openSampleProject({statuses: ['passed', 'skipped']});

    await press('Mark completed');

    expect(getActiveLayer().getByText(/not fully disinfected/)).toBeOnTheScreen();
  });

  it('is blocked without taps', async () => {
    await openSampleProject({tapCount: 0});

    await page.selectProjectAction('Mark completed');

    expect(getActiveLayer().getByText(/has no taps yet/)).toBeOnTheScreen();
  });

  it('is blocked by a failed tap', async () => {
    await openSampleProject({statuses: ['failed', 'passed']});

    await page.selectProjectAction('Mark completed');

    expect(getActiveLayer().getByText('Washbasin')).toBeOnTheScreen();
  });

  it('is blocked during an incomplete pull', async () => {
    const device = await createTestDevice();
    const {project} = await seedProject(device.database, {statuses: ['passed', 'passed']});
    await markPullIncomplete(device.database);
    await startApp(device);
    await projectsPage.openProject(project.name);

    await press('Mark completed');

    expect(getActiveLayer().getByText(/The sync has not finished/)).toBeOnTheScreen();
  });

  it('is blocked by a tap that arrives while the dialog is open', async () => {
    const {app, sample} = await openSampleProject({statuses: ['passed', 'passed']});
    await press('Mark completed');

    await applyPulledChanges(app, [createInsert('tap', {...sample.taps[0]!, id: 'pulled-tap'})]);

    expect(getActiveLayer().getByText('Not ready to complete')).toBeOnTheScreen();
  });
});

describe('the closing work of a completed project', () => {
  const project = {...COMPLETED_SAMPLE.project, heaterReset: false};

  it('shows the stored answers', async () => {
    await openSampleProject({...COMPLETED_SAMPLE, project});

    await press('Closing work');

    const question = within(screen.getByLabelText('Is the water heater set back?'));
    expect(question.getByRole('radio', {name: 'No'})).toBeChecked();
  });

  it('stores a corrected answer and keeps status and completedAt', async () => {
    const {loadContents} = await openSampleProject({...COMPLETED_SAMPLE, project});
    await press('Closing work');
    answerQuestion('Is the water heater set back?', 'Yes');

    await press('Save');

    expect((await loadContents())?.project).toMatchObject({...project, heaterReset: true});
  });
});

describe('a completed project', () => {
  it('warns in the dialog that a change of the structure reopens it', async () => {
    await openSampleProject(COMPLETED_SAMPLE);

    await page.selectLocationAction('Floor 1', 'Rename');

    expect(getActiveLayer().getByText(/This makes it active again/)).toBeOnTheScreen();
  });

  it('reopens when a change of the structure is confirmed', async () => {
    const {loadContents} = await openSampleProject(COMPLETED_SAMPLE);
    await page.selectLocationAction('Floor 1', 'Rename');
    await typeText('Name', 'Ground floor');

    await press('Save');

    expect((await loadContents())?.project.status).toBe('active');
  });

  it('stays completed when a rename changes nothing', async () => {
    const {loadContents} = await openSampleProject(COMPLETED_SAMPLE);
    await page.selectLocationAction('Floor 1', 'Rename');

    await press('Save');

    expect((await loadContents())?.project.status).toBe('completed');
  });

  it('stays unchanged when reopening for a move is declined', async () => {
    const {loadContents} = await openSampleProject(COMPLETED_SAMPLE);
    const contentsBefore = await loadContents();
    await press('Reorder');
    await press('Move Shower up');

    await press('Cancel');

    expect(await loadContents()).toEqual(contentsBefore);
  });

  it('warns about open taps instead of showing the completion', async () => {
    await openSampleProject({...COMPLETED_SAMPLE, statuses: ['passed', 'pending']});

    expect(screen.getByRole('button', {name: 'Start disinfection run'})).toBeEnabled();
    expect(screen.getByText(/but another device has changed it/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Completed on/)).toBeNull();
  });
});
