import {screen} from '@testing-library/react-native';

import {press} from '../../support/Interactions';
import {streamReadings} from '../../support/Pages/ProbePage';
import {
  getCheckedItems,
  loadRuns,
  repeatReading,
  startOnLogging,
  SYSTEM_ITEMS,
} from '../../support/Pages/WizardPage';

async function startOnThresholdFailure() {
  const app = await startOnLogging();
  await streamReadings(app, [70]);
  return app;
}

it('says that the water is still passing 70 °C', async () => {
  await startOnThresholdFailure();

  expect(screen.getByText('The water is still passing 70 °C')).toBeOnTheScreen();
});

it('starts attempt 2 with the first reading of 70.3 °C and keeps attempt 1', async () => {
  const app = await startOnThresholdFailure();

  await streamReadings(app, [70.1, 70.2, 70.3, 70.4]);

  expect(await loadRuns(app)).toMatchObject([
    {attemptNo: 1, result: 'failed', failReason: 'belowThreshold'},
    {attemptNo: 2, result: 'running', checklistDone: true, readingTempsC: [70.3, 70.4]},
  ]);
});

it('keeps the system items checked after the retry passes', async () => {
  const app = await startOnThresholdFailure();
  await streamReadings(app, repeatReading(72, 181));

  await press('Next tap');

  expect(getCheckedItems()).toEqual(SYSTEM_ITEMS);
});

it('shows and signals the failure once the water cools', async () => {
  const app = await startOnThresholdFailure();

  await streamReadings(app, [68.9, 72]);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(app.services.phone.playedSignals).toEqual(['start', 'fail']);
});

it.each(['Retry', 'Next tap', 'Skip', 'Close'])('is cancelled by %s', async action => {
  const app = await startOnThresholdFailure();

  await press(action);
  await streamReadings(app, [72, 72]);

  expect(await loadRuns(app)).toHaveLength(1);
});
