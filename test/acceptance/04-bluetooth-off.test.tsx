import {act, screen} from '@testing-library/react-native';

import {advanceTime, press} from '../support/Interactions';
import {pressProbe, streamReadings} from '../support/Pages/ProbePage';
import {createTestDevice, startApp} from '../support/TestApp';

async function openDeviceWithBluetoothOff() {
  const device = await createTestDevice();
  device.services.probeClient.setStatus('poweredOff');
  const app = await startApp(device);
  await app.navigateTo('Device');
  return app;
}

describe('Bluetooth off', () => {
  it('shows an explanation and a settings button, without a crash', async () => {
    const app = await openDeviceWithBluetoothOff();

    expect(screen.getByRole('heading', {name: 'Bluetooth is off'})).toBeOnTheScreen();
    expect(screen.getByText(/reads the probe over Bluetooth/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
    expect(app.services.crashReporter.reports).toEqual([]);
  });

  it('opens the Bluetooth settings', async () => {
    const app = await openDeviceWithBluetoothOff();

    await press('Open settings');

    expect(app.services.probeClient.openedSettingsPages).toEqual(['bluetooth']);
  });

  it('finds and reads the probe once Bluetooth is switched on', async () => {
    const app = await openDeviceWithBluetoothOff();

    act(() => app.services.probeClient.setStatus('ready'));
    await advanceTime(0);
    await pressProbe();
    await streamReadings(app, [21.4]);

    expect(screen.getByText('21.4')).toBeOnTheScreen();
  });
});
