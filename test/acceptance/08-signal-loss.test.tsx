import {screen} from '@testing-library/react-native';

import {advanceTime} from '../support/Interactions';
import {streamReadings} from '../support/Pages/ProbePage';
import {loadRuns, repeatReading, startOnLogging} from '../support/Pages/WizardPage';

it('fails with signalLost when the probe is silent for 6 s', async () => {
  const app = await startOnLogging();
  await streamReadings(app, repeatReading(72, 30));

  await advanceTime(6000);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/^The probe stopped sending after 0:30/)).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
});
