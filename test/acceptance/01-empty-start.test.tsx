import {screen} from '@testing-library/react-native';

import {createTestDevice, startApp} from '../support/TestApp';

it('shows "No projects yet" and a Create button for a fresh account', async () => {
  await startApp(await createTestDevice());

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create'})).toBeOnTheScreen();
});
