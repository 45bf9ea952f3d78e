import {act, screen} from '@testing-library/react-native';

import {RECONNECT_DELAY_MS} from '../../App/Sagas/ProbeConnectionSaga';
import {selectConnectedProbe, selectIsReconnecting} from '../../App/Stores/Probe/Selectors';
import {selectLastProbe} from '../../App/Stores/Settings/Selectors';
import {SIMULATED_PROBE} from '../../dev/Probe/ScriptedProbeClient';
import {advanceTime, press} from '../support/Interactions';
import {connectProbe, pressProbe, streamReadings} from '../support/Pages/ProbePage';
import {settingsPage} from '../support/Pages/SettingsPage';
import {createTestDevice, startApp, type TestApp} from '../support/TestApp';

async function startConnectedApp() {
  const app = await startApp(await createTestDevice());
  await connectProbe(app);
  await streamReadings(app, [21.4]);
  return app;
}

/** The same phone after the app was closed: it keeps only the stored settings. */
async function createDeviceWithLastProbe() {
  const {settingsStorage} = (await startConnectedApp()).services;
  screen.unmount();
  return createTestDevice({settingsStorage});
}

async function moveProbeOutOfRange({services: {probeClient}}: TestApp) {
  probeClient.isConnectFailing = true;
  act(() => probeClient.dropConnection());
  await advanceTime(0);
}

const getConnectedProbe = (app: TestApp) => selectConnectedProbe(app.store.getState());
const isReconnecting = (app: TestApp) => selectIsReconnecting(app.store.getState());

describe('at start', () => {
  it('does not touch Bluetooth when there is no last probe', async () => {
    const device = await createTestDevice();
    const checkStatus = jest.spyOn(device.services.probeClient, 'checkStatus');

    await startApp(device);

    expect(checkStatus).not.toHaveBeenCalled();
  });

  it('connects to the last probe', async () => {
    const app = await startApp(await createDeviceWithLastProbe());

    expect(getConnectedProbe(app)).toEqual(SIMULATED_PROBE);
  });

  it('neither prompts nor reconnects without permission', async () => {
    const device = await createDeviceWithLastProbe();
    device.services.probeClient.setStatus('permissionDenied');
    const requestAccess = jest.spyOn(device.services.probeClient, 'requestAccess');

    const app = await startApp(device);

    expect(requestAccess).not.toHaveBeenCalled();
    expect(isReconnecting(app)).toBe(false);
  });
});

describe('after a connection loss', () => {
  it('is reconnecting, with no connected probe', async () => {
    const app = await startConnectedApp();

    await moveProbeOutOfRange(app);

    expect(isReconnecting(app)).toBe(true);
    expect(getConnectedProbe(app)).toBeNull();
  });

  it('makes the first attempt without waiting for a timer', async () => {
    const app = await startConnectedApp();

    await act(async () => app.services.probeClient.dropConnection());

    expect(getConnectedProbe(app)).toEqual(SIMULATED_PROBE);
  });

  it('connects when the probe returns after ten minutes', async () => {
    const app = await startConnectedApp();
    await moveProbeOutOfRange(app);
    await advanceTime(600_000);

    app.services.probeClient.isConnectFailing = false;
    await advanceTime(RECONNECT_DELAY_MS);

    expect(getConnectedProbe(app)).toEqual(SIMULATED_PROBE);
  });

  it('reports the loss and none of the failed attempts', async () => {
    const app = await startConnectedApp();

    await moveProbeOutOfRange(app);
    await advanceTime(10 * RECONNECT_DELAY_MS);

    expect(app.services.crashReporter.reports).toMatchObject([
      {source: 'bluetooth', error: {code: 'connectionLost'}},
    ]);
  });

  it('connects when Bluetooth comes back on', async () => {
    const app = await startConnectedApp();
    await act(async () => app.services.probeClient.setStatus('poweredOff'));

    await act(async () => app.services.probeClient.setStatus('ready'));

    expect(getConnectedProbe(app)).toEqual(SIMULATED_PROBE);
  });

  it('stops trying once the user has chosen another probe', async () => {
    const app = await startConnectedApp();
    await moveProbeOutOfRange(app);
    await app.navigateTo('Device');
    app.services.probeClient.isConnectFailing = false;

    await pressProbe('Probe 24061203');
    await advanceTime(2 * RECONNECT_DELAY_MS);

    expect(getConnectedProbe(app)?.name).toBe('Probe 24061203');
  });
});

it('forgets the probe on Disconnect', async () => {
  const app = await startConnectedApp();
  await app.navigateTo('Device');

  await press('Disconnect');
  await advanceTime(2 * RECONNECT_DELAY_MS);

  expect(selectLastProbe(app.store.getState())).toBeNull();
  expect(app.services.probeClient.connectedProbeId).toBeNull();
});

it('releases the probe on sign-out', async () => {
  const app = await startConnectedApp();
  await app.navigateTo('Settings');

  await settingsPage.signOut();
  await advanceTime(2 * RECONNECT_DELAY_MS);

  expect(app.services.probeClient.connectedProbeId).toBeNull();
});
