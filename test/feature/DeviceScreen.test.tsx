import {act, screen} from '@testing-library/react-native';

import {SCAN_DURATION_MS} from '../../App/Sagas/ProbeScanSaga';
import {NEARBY_PROBES, type ScriptedProbeClient} from '../../dev/Probe/ScriptedProbeClient';
import {advanceTime, press} from '../support/Interactions';
import {pressProbe, streamReadings} from '../support/Pages/ProbePage';
import {createTestDevice, startApp, type TestApp} from '../support/TestApp';

async function openDevice(configure: (probeClient: ScriptedProbeClient) => unknown = () => {}) {
  const device = await createTestDevice();
  configure(device.services.probeClient);
  const app = await startApp(device);
  await app.navigateTo('Device');
  return app;
}

async function returnFromSettings(app: TestApp) {
  act(() => app.services.phone.setForeground(false));
  act(() => app.services.phone.setForeground(true));
  await advanceTime(0);
}

describe('scanning', () => {
  it('lists the probes by name and signal strength', async () => {
    await openDevice();

    expect(
      screen.getAllByRole('button', {name: /^Probe \d/}).map(row => row.props.accessibilityLabel),
    ).toEqual([
      'Probe 24061187, Strong signal · −48 dBm',
      'Probe 24061203, Strong signal · −54 dBm',
      'Probe 23110042, Weak signal · −88 dBm',
    ]);
  });

  it('says that it is searching while no probe has answered', async () => {
    await openDevice(client => (client.nearbyProbes = []));

    expect(screen.getByText('Searching for probes')).toBeOnTheScreen();
  });

  it('says that no probe was found when the scan ends', async () => {
    await openDevice(client => (client.nearbyProbes = []));

    await advanceTime(SCAN_DURATION_MS);

    expect(screen.getByText('No probe found')).toBeOnTheScreen();
  });

  it('finds a probe that was switched on after the first scan', async () => {
    const app = await openDevice(client => (client.nearbyProbes = []));
    await advanceTime(SCAN_DURATION_MS);
    app.services.probeClient.nearbyProbes = NEARBY_PROBES;

    await press('Search again');

    expect(screen.getByText('Probe 24061187')).toBeOnTheScreen();
  });

  it('opens the location settings when the location switch is off', async () => {
    const app = await openDevice(client => (client.isLocationOff = true));

    await press('Open settings');

    expect(app.services.probeClient.openedSettingsPages).toEqual(['location']);
  });

  it('scans again on return from the location settings', async () => {
    const app = await openDevice(client => (client.isLocationOff = true));
    app.services.probeClient.isLocationOff = false;

    await returnFromSettings(app);

    expect(screen.getByText('Probe 24061187')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('asks again after a denial', async () => {
    const app = await openDevice(client => client.setStatus('permissionDenied'));
    jest.spyOn(app.services.probeClient, 'requestAccess').mockResolvedValue('ready');

    await press('Allow access');

    expect(screen.getByText('Probe 24061187')).toBeOnTheScreen();
  });

  it('opens the app settings when the permission is blocked', async () => {
    const app = await openDevice(client => client.setStatus('permissionBlocked'));

    await press('Open settings');

    expect(app.services.phone.openedSettingsCount).toBe(1);
  });

  it('scans on return from the settings with the permission granted', async () => {
    const app = await openDevice(client => client.setStatus('permissionBlocked'));
    jest.spyOn(app.services.probeClient, 'checkStatus').mockResolvedValue('ready');

    await returnFromSettings(app);

    expect(screen.getByText('Probe 24061187')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  it('shows the live temperature, battery level and firmware', async () => {
    const app = await openDevice();

    await pressProbe();
    await streamReadings(app, [21.44]);

    expect(screen.getByText('21.4')).toBeOnTheScreen();
    expect(screen.getByText('82 %')).toBeOnTheScreen();
    expect(screen.getByText('1.4.2')).toBeOnTheScreen();
  });

  it('stays disconnected after Cancel', async () => {
    const app = await openDevice(client => (client.connectDurationMs = 1000));
    await pressProbe();

    await press('Cancel');
    await advanceTime(1000);

    expect(app.services.probeClient.connectedProbeId).toBeNull();
    expect(screen.queryByText(/Could not connect/)).toBeNull();
  });

  it('explains and reports a failed connect', async () => {
    const app = await openDevice(client => (client.isConnectFailing = true));

    await pressProbe();

    expect(screen.getByText('Could not connect to Probe 24061187')).toBeOnTheScreen();
    expect(app.services.crashReporter.reports).toMatchObject([{source: 'bluetooth'}]);
  });

  it('connects on Try again', async () => {
    const app = await openDevice(client => (client.isConnectFailing = true));
    await pressProbe();
    app.services.probeClient.isConnectFailing = false;

    await press('Try again');

    expect(screen.getByRole('button', {name: 'Disconnect'})).toBeOnTheScreen();
    expect(screen.queryByText(/Could not connect/)).toBeNull();
  });

  it("does not show the previous probe's value after a switch", async () => {
    const app = await openDevice();
    await pressProbe();
    await streamReadings(app, [72]);

    await pressProbe('Probe 24061203');

    expect(screen.getByRole('heading', {name: 'Probe 24061203'})).toBeOnTheScreen();
    expect(screen.queryByText('72.0')).toBeNull();
  });
});

describe('warnings', () => {
  it('warns of a low battery', async () => {
    await openDevice(client => (client.isBatteryLow = true));

    await pressProbe();

    expect(screen.getByText('Probe battery low')).toBeOnTheScreen();
  });

  it.each([NaN, 327.67])('explains the invalid reading %d', async tempC => {
    const app = await openDevice();
    await pressProbe();

    await streamReadings(app, [72, tempC]);

    expect(screen.getByText('No valid temperature')).toBeOnTheScreen();
    expect(screen.getByText('Last reading, no longer current')).toBeOnTheScreen();
  });

  it('removes the stale warning at the next reading', async () => {
    const app = await openDevice();
    await pressProbe();
    await advanceTime(6000);
    expect(screen.getByText('The probe stopped sending')).toBeOnTheScreen();

    await streamReadings(app, [21.4]);

    expect(screen.queryByText('The probe stopped sending')).toBeNull();
  });
});
