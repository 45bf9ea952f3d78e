import {act, screen} from '@testing-library/react-native';

import {SessionActions} from '../../../App/Stores/Session/Actions';
import {advanceTime} from '../../support/Interactions';
import {streamReadings} from '../../support/Pages/ProbePage';
import {loadRuns, repeatReading, startOnLogging} from '../../support/Pages/WizardPage';

it('finishes and saves a run during which the server answers 401', async () => {
  const app = await startOnLogging();

  act(() => {
    app.store.dispatch(SessionActions.expired());
  });
  await streamReadings(app, repeatReading(72, 180));
  await advanceTime(0);

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'passed'}]);
});
