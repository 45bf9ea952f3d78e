import {screen} from '@testing-library/react-native';

import {press} from '../support/Interactions';
import {streamReadings} from '../support/Pages/ProbePage';
import {loadRuns, repeatReading, startOnLogging} from '../support/Pages/WizardPage';

it('passes the run with min, max and mean of 72 after 180 s at 72 °C', async () => {
  const app = await startOnLogging();

  await streamReadings(app, repeatReading(72, 180));

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(screen.getAllByText('72.0 °C')).toHaveLength(3);
  expect(await loadRuns(app)).toMatchObject([{result: 'passed', minC: 72, maxC: 72, meanC: 72}]);
});

it('shows the tap as passed in the tree', async () => {
  const app = await startOnLogging();
  await streamReadings(app, repeatReading(72, 180));

  await press('Close');

  expect(screen.getByRole('button', {name: /^Washbasin.*Passed/})).toBeOnTheScreen();
});
