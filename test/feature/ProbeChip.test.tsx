import {act, screen} from '@testing-library/react-native';

import {advanceTime, press} from '../support/Interactions';
import {connectProbe, streamReadings} from '../support/Pages/ProbePage';
import {createTestDevice, startApp} from '../support/TestApp';

async function startConnectedApp({isBatteryLow = false} = {}) {
  const app = await startApp(await createTestDevice());
  app.services.probeClient.isBatteryLow = isBatteryLow;
  await connectProbe(app);
  await streamReadings(app, [71.8]);
  return app;
}

function expectChip(label: string) {
  expect(screen.getByRole('button', {name: label})).toBeOnTheScreen();
}

it('leads to Device', async () => {
  const app = await startApp(await createTestDevice());

  await press('Probe: No probe');

  expect(app.navigationRef.getCurrentRoute()?.name).toBe('Device');
});

it('shows the live temperature', async () => {
  await startConnectedApp();

  expectChip('Probe: 71.8 °C');
});

it('names a low battery', async () => {
  await startConnectedApp({isBatteryLow: true});

  expectChip('Probe: 71.8 °C, battery low');
});

it('hides a stale temperature', async () => {
  await startConnectedApp();

  await advanceTime(6000);

  expectChip('Probe: No reading');
});

it('says that Bluetooth is off', async () => {
  const app = await startConnectedApp();

  await act(async () => app.services.probeClient.setStatus('poweredOff'));

  expectChip('Probe: Bluetooth off');
});
