import {screen} from '@testing-library/react-native';

import {advanceTime, press} from '../../support/Interactions';
import {streamReadings} from '../../support/Pages/ProbePage';
import {
  failTap,
  getCheckedItems,
  loadRuns,
  passTap,
  repeatReading,
  startOnChecklist,
  startOnLogging,
  startOnWaiting,
  SYSTEM_ITEMS,
  TAP_ITEMS,
  checkItems,
} from '../../support/Pages/WizardPage';
import {createTestDevice, startApp} from '../../support/TestApp';
import {seedProject} from '../../support/TestDatabase';

const ALL_ITEMS = [...SYSTEM_ITEMS, ...TAP_ITEMS];

it.each(ALL_ITEMS)('cannot start without "%s"', async missingItem => {
  await startOnChecklist();

  await checkItems(ALL_ITEMS.filter(item => item !== missingItem));

  expect(screen.getByRole('button', {name: 'Start measuring'})).toBeDisabled();
});

it('passes the second tap with four touches', async () => {
  const app = await startOnChecklist({tapCount: 3});
  await passTap(app);
  await press('Next tap');

  await press('Aerator removed', 'checkbox');
  await press('Probe placed in the stream', 'checkbox');
  await press('Start measuring');
  await streamReadings(app, repeatReading(72, 181));
  await press('Next tap');

  expect(screen.getByText('Tap 3 of 3')).toBeOnTheScreen();
  expect(await loadRuns(app)).toMatchObject([{result: 'passed'}, {result: 'passed'}]);
});

it.each(['Retry', 'Next tap'])('asks all items again on %s after belowThreshold', async action => {
  const app = await startOnChecklist();
  await failTap(app);

  await press(action);

  expect(getCheckedItems()).toEqual([]);
});

it('asks all items again after timeoutHeating', async () => {
  await startOnWaiting();
  await advanceTime(15 * 60_000);

  await press('Retry');

  expect(getCheckedItems()).toEqual([]);
});

it('keeps the system items after signalLost', async () => {
  await startOnLogging();
  await advanceTime(6000);

  await press('Retry');

  expect(getCheckedItems()).toEqual(SYSTEM_ITEMS);
});

it('asks the system items again when the wizard is reopened', async () => {
  await startOnChecklist();
  await checkItems(SYSTEM_ITEMS);

  await press('Close');
  await press('Start disinfection run');

  expect(getCheckedItems()).toEqual([]);
});

it('offers no start while the Bluetooth permission is denied', async () => {
  const device = await createTestDevice();
  device.services.probeClient.setStatus('permissionDenied');
  const {project} = await seedProject(device.database);
  const app = await startApp(device);

  await app.navigateTo('RunWizard', {projectId: project.id});
  await checkItems(ALL_ITEMS);

  expect(screen.queryByRole('button', {name: 'Start measuring'})).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Connect probe'})).toBeOnTheScreen();
});

it('leads to the profile while the technician has no name', async () => {
  const {navigationRef} = await startOnChecklist();

  await press(/^Add your name/);

  expect(navigationRef.getCurrentRoute().name).toBe('ProfileEditor');
});
