import {act, screen} from '@testing-library/react-native';

import {advanceTime, press, typeText} from '../support/Interactions';
import {projectsPage} from '../support/Pages/ProjectsPage';
import {signInPage, TEST_PASSWORD} from '../support/Pages/SignInPage';
import {connectToServer, createTestServer, SYNC_DURATION_MS} from '../support/SyncDevice';
import {createTestDevice, startApp} from '../support/TestApp';

it('shows a project that was created in airplane mode on a second device', async () => {
  const {server} = createTestServer(TEST_PASSWORD);
  const firstDevice = await createTestDevice();
  connectToServer(firstDevice.services, server);
  firstDevice.services.phone.isOnline = false;
  await startApp(firstDevice);
  await press('Create');
  await typeText('Project name', 'Sports hall Nord');
  await typeText('Customer', 'City council');
  await press('Save');
  await advanceTime(SYNC_DURATION_MS);

  act(() => firstDevice.services.phone.setOnline(true));
  await advanceTime(SYNC_DURATION_MS);

  screen.unmount();
  const secondDevice = await createTestDevice();
  connectToServer(secondDevice.services, server);
  secondDevice.services.sessionStore.session = null;
  await startApp(secondDevice);
  await signInPage.signIn();
  await advanceTime(SYNC_DURATION_MS);
  expect(projectsPage.queryCard('Sports hall Nord')).toBeOnTheScreen();
});
