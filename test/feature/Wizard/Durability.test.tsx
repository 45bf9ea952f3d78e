import {act, screen} from '@testing-library/react-native';

import {createDelete, createUpdate} from '../../../App/Models/RecordChange';
import {advanceTime, press} from '../../support/Interactions';
import {streamReadings} from '../../support/Pages/ProbePage';
import {
  loadRuns,
  repeatReading,
  startMeasuring,
  startOnChecklist,
  startOnLogging,
  startOnWaiting,
} from '../../support/Pages/WizardPage';
import {applyPulledChanges} from '../../support/PulledChanges';
import {createTestDevice, startApp, type TestApp} from '../../support/TestApp';

/** Starts a new app on the files as they are now, with no chance for the old one to write. */
async function killAndRestart(app: TestApp) {
  const sqlDriver = app.services.sqlDriver.clone();
  screen.unmount();
  return startApp(await createTestDevice({sqlDriver}));
}

it('saves each reading as it arrives', async () => {
  const app = await startOnLogging();

  await streamReadings(app, [71, 72]);

  expect(await loadRuns(app)).toMatchObject([{result: 'running', readingTempsC: [70, 71, 72]}]);
});

describe('a killed app', () => {
  it('fails a logging run with signalLost and keeps its readings', async () => {
    const app = await startOnLogging();
    await streamReadings(app, [71, 72]);

    const restartedApp = await killAndRestart(app);

    expect(await loadRuns(restartedApp)).toMatchObject([
      {result: 'failed', failReason: 'signalLost', readingTempsC: [70, 71, 72]},
    ]);
  });

  it('aborts a waiting run', async () => {
    const restartedApp = await killAndRestart(await startOnWaiting());

    expect(await loadRuns(restartedApp)).toMatchObject([{result: 'aborted'}]);
  });

  it('names the interrupted tap at the next start', async () => {
    await killAndRestart(await startOnLogging());

    expect(screen.getByText('A run was interrupted')).toBeOnTheScreen();
    expect(screen.getByText('Care home Lindenhof › Room 101 › Washbasin')).toBeOnTheScreen();
  });
});

describe('the background', () => {
  it('names the background as the cause when readings stop there', async () => {
    const {services} = await startOnLogging();

    act(() => services.phone.setForeground(false));
    await advanceTime(30_000);
    act(() => services.phone.setForeground(true));
    await advanceTime(0);

    expect(screen.getByText(/while the app was in the background/)).toBeOnTheScreen();
  });

  it('passes while readings keep arriving', async () => {
    const app = await startOnLogging();

    act(() => app.services.phone.setForeground(false));
    await streamReadings(app, repeatReading(72, 180));

    expect(await loadRuns(app)).toMatchObject([{result: 'passed'}]);
  });

  it('fails with signalLost when the phone sleeps for 120 s', async () => {
    const app = await startOnLogging();

    jest.setSystemTime(Date.now() + 119_000);
    await streamReadings(app, [72]);

    expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
  });
});

describe('failed writes', () => {
  async function passWithFullStorage() {
    const app = await startOnLogging();
    app.services.sqlDriver.isStorageFull = true;
    await streamReadings(app, repeatReading(72, 180));
    return app;
  }

  it('stays on the checklist when the run cannot be created', async () => {
    const {services} = await startOnChecklist();
    services.sqlDriver.isStorageFull = true;

    await startMeasuring();

    expect(screen.getByRole('button', {name: 'Start measuring'})).toBeEnabled();
    expect(
      screen.getByText(/Check the free storage/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('warns and keeps logging when a reading cannot be saved', async () => {
    const app = await startOnLogging();
    app.services.sqlDriver.isStorageFull = true;

    await streamReadings(app, [72]);

    expect(screen.getByText(/^Readings cannot be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:59');
  });

  it('neither shows nor signals a pass that is not saved', async () => {
    const app = await passWithFullStorage();

    expect(screen.getByText('Result not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Passed')).not.toBeOnTheScreen();
    expect(app.services.phone.playedSignals).not.toContain('pass');
  });

  it('stores the whole run on Save again', async () => {
    const app = await passWithFullStorage();
    app.services.sqlDriver.isStorageFull = false;

    await press('Save again');

    expect(screen.getByText('Passed')).toBeOnTheScreen();
    expect((await loadRuns(app))[0].readingTempsC).toHaveLength(181);
  });

  it('keeps trying after the user leaves', async () => {
    const app = await passWithFullStorage();
    await press('Close');
    await press('Leave');

    app.services.sqlDriver.isStorageFull = false;
    await advanceTime(5000);

    expect(await loadRuns(app)).toMatchObject([{result: 'passed'}]);
  });
});

it.each([
  ['archives', (id: string) => createUpdate('project', id, {status: 'archived'})],
  ['deletes', (id: string) => createDelete('project', id)],
])('saves the run when another device %s the project meanwhile', async (_name, buildChange) => {
  const app = await startOnLogging();
  await applyPulledChanges(app, [buildChange(app.sample.project.id)]);

  await streamReadings(app, repeatReading(72, 180));

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'passed'}]);
});
