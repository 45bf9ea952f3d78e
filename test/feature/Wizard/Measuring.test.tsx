import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {writeRecords} from '../../../App/Database/WriteRecords';
import {createInsert} from '../../../App/Models/RecordChange';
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
import {TEST_SESSION} from '../../support/TestSession';

it('counts down with the elapsed time', async () => {
  const app = await startOnLogging();

  await streamReadings(app, repeatReading(72, 112));

  expect(screen.getByRole('timer')).toHaveTextContent('1:08');
});

it('explains a heating timeout', async () => {
  const app = await startOnWaiting();

  await advanceTime(15 * 60_000);

  expect(screen.getByText(/^The water did not reach 70 °C within 15 minutes/)).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'timeoutHeating'}]);
});

it('records the probe, the phone and the technician', async () => {
  const app = await startOnChecklist();
  const profile = {displayName: 'Site technician', company: '', logoKey: null, logoUri: null};
  await writeRecords(app.database, null, [
    createInsert('profile', {id: TEST_SESSION.userId, ...profile}),
  ]);

  await startMeasuring();

  expect(await loadRuns(app)).toMatchObject([
    {
      probeName: 'Probe 24061187',
      probeFirmware: '1.4.2',
      probeSerial: '24061187',
      phoneName: 'Simulated phone',
      technicianName: 'Site technician',
      isSimulated: true,
      checklistDone: true,
    },
  ]);
});

it.each([
  ['pass', repeatReading(72, 180)],
  ['fail', [60]],
])('plays the start signal and then the %s signal', async (signal, tempsC) => {
  const app = await startOnLogging();

  await streamReadings(app, tempsC);

  expect(app.services.phone.playedSignals).toEqual(['start', signal]);
});

describe('screen lock', () => {
  it('keeps the screen on through five minutes without a touch', async () => {
    const app = await startOnWaiting();

    await streamReadings(app, repeatReading(60, 300));

    expect(app.services.phone.isKeptAwake).toBe(true);
  });

  it('releases the screen when the wizard closes', async () => {
    const app = await startOnChecklist();

    await press('Close');

    expect(app.services.phone.isKeptAwake).toBe(false);
  });
});

describe('probe faults', () => {
  it('shows a disconnect at once and keeps waiting', async () => {
    const app = await startOnWaiting();
    app.services.probeClient.isConnectFailing = true;

    act(() => app.services.probeClient.dropConnection());
    await advanceTime(0);

    expect(screen.getByText('Probe disconnected')).toBeOnTheScreen();
    expect(await loadRuns(app)).toMatchObject([{result: 'running'}]);
  });

  it('fails once with signalLost on a disconnect at 90 s', async () => {
    const app = await startOnLogging();
    await streamReadings(app, repeatReading(72, 90));
    app.services.probeClient.isConnectFailing = true;

    act(() => app.services.probeClient.dropConnection());
    await advanceTime(20_000);

    expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
    expect(app.services.phone.playedSignals).toEqual(['start', 'fail']);
  });

  it('never starts logging on the error value of an unplugged sensor', async () => {
    const app = await startOnWaiting();

    await streamReadings(app, repeatReading(NaN, 10));

    expect(await loadRuns(app)).toMatchObject([{result: 'running', logStartAt: null}]);
  });

  it('fails with signalLost on the error value while logging', async () => {
    const app = await startOnLogging();

    await streamReadings(app, repeatReading(NaN, 6));

    expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
  });
});

describe('stop', () => {
  it('aborts the run and leaves after confirmation', async () => {
    const app = await startOnLogging();

    await press('Stop');
    await press('Stop and leave');

    expect(app.navigationRef.getCurrentRoute().name).toBe('ProjectDetail');
    expect(await loadRuns(app)).toMatchObject([{result: 'aborted', failReason: 'userStopped'}]);
  });

  it('keeps logging when the user declines', async () => {
    const app = await startOnLogging();

    await press('Stop');
    await press('Keep measuring');
    await streamReadings(app, repeatReading(72, 180));

    expect(await loadRuns(app)).toMatchObject([{result: 'passed'}]);
  });

  it('withdraws the question when the run passes meanwhile', async () => {
    const app = await startOnLogging();
    await press('Stop');

    await streamReadings(app, repeatReading(72, 180));

    expect(screen.queryByText('Stop measuring?')).not.toBeOnTheScreen();
  });

  it('asks on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startOnLogging();

    act(() => void addListener.mock.calls.some(([, handleBackPress]) => handleBackPress()));
    await advanceTime(0);

    expect(screen.getByText('Stop measuring?')).toBeOnTheScreen();
  });
});
