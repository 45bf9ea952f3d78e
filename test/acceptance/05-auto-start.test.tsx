import {screen} from '@testing-library/react-native';

import {streamReadings} from '../support/Pages/ProbePage';
import {loadRuns, startOnWaiting} from '../support/Pages/WizardPage';

it('keeps waiting at 60 and 65 °C', async () => {
  const app = await startOnWaiting();

  await streamReadings(app, [60, 65]);

  expect(screen.getByText('Open hot tap fully')).toBeOnTheScreen();
  expect(screen.getByText('65.0')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

it('starts the countdown at the 70.0 reading', async () => {
  const app = await startOnWaiting();

  await streamReadings(app, [60, 65, 70]);

  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  expect(await loadRuns(app)).toMatchObject([{logStartAt: Date.now(), readingTempsC: [70]}]);
});
