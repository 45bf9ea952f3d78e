import {screen} from '@testing-library/react-native';

import {press} from '../support/Interactions';
import {streamReadings} from '../support/Pages/ProbePage';
import {loadRuns, repeatReading, startMeasuring, startOnLogging} from '../support/Pages/WizardPage';

const READINGS = [...repeatReading(72, 89), 69.5];

it('fails with belowThreshold on 69.5 °C at 90 s', async () => {
  const app = await startOnLogging();

  await streamReadings(app, READINGS);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/^Fell to 69.5 °C after 1:30/)).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'belowThreshold'}]);
});

it('creates attempt 2 on Retry', async () => {
  const app = await startOnLogging();
  await streamReadings(app, READINGS);

  await press('Retry');
  await startMeasuring();

  const tapId = app.sample.taps[0].id;
  expect(await loadRuns(app)).toMatchObject([
    {tapId, attemptNo: 1, result: 'failed'},
    {tapId, attemptNo: 2, result: 'running'},
  ]);
});
