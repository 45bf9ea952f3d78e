import {getActiveLayer, selectMenuItem} from '../../support/Interactions';
import {
  COMPLETED_SAMPLE,
  openSampleProject,
  projectDetailPage as page,
} from '../../support/Pages/ProjectDetailPage';
import {createTestDevice, startApp} from '../../support/TestApp';
import {seedProject} from '../../support/TestDatabase';

describe('the archive confirmation', () => {
  it('counts the failed and pending taps of the open project', async () => {
    await openSampleProject({statuses: ['failed', 'pending']});

    await page.selectProjectAction('Archive');

    expect(getActiveLayer().getByText(/^2 taps are still open/)).toBeOnTheScreen();
  });

  it('counts the open taps in the project list', async () => {
    const device = await createTestDevice();
    await seedProject(device.database, {statuses: ['passed', 'pending']});
    await startApp(device);

    await selectMenuItem(/^Actions for/, 'Archive');

    expect(getActiveLayer().getByText(/^1 tap is still open/)).toBeOnTheScreen();
  });

  it('warns only about the PDF when no tap is open', async () => {
    await openSampleProject(COMPLETED_SAMPLE);

    await page.selectProjectAction('Archive');

    expect(getActiveLayer().getByText(/^The project.+cannot generate a new PDF/)).toBeOnTheScreen();
  });
});
