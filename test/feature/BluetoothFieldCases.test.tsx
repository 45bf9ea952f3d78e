import {act, screen} from '@testing-library/react-native';

import {RECONNECT_DELAY_MS} from '../../App/Sagas/ProbeConnectionSaga';
import {SCAN_THROTTLE_WINDOW_MS} from '../../App/Sagas/ProbeScanSaga';
import {ProbeActions} from '../../App/Stores/Probe/Actions';
import {encodeThermometerPayload} from '../support/Fakes/FakePeripherals';
import {advanceTime} from '../support/Interactions';
import {pressProbe} from '../support/Pages/ProbePage';
import {loadRuns, startMeasuring} from '../support/Pages/WizardPage';
import {createTestDevice, startApp, type TestApp} from '../support/TestApp';
import {
  BleErrorCode,
  createBleError,
  createTestBluetooth,
  setPermissionStatus,
  State,
} from '../support/TestBluetooth';
import {seedProject} from '../support/TestDatabase';
import type {TestServices} from '../support/TestServices';

const FAHRENHEIT_FLAG = 1;
const NAN_PAYLOAD = [0, 0xff, 0xff, 0x7f, 0];

type BluetoothApp = Awaited<ReturnType<typeof startBluetoothApp>>;

/** The whole app on the real Bluetooth adapter. */
async function startBluetoothApp() {
  const {client, manager} = createTestBluetooth();
  const probeClient = client as unknown as TestServices['probeClient'];
  const app = await startApp(await createTestDevice({probeClient}));
  const sendTemperature = (temperature: number, flags?: number) =>
    act(() => manager.notify(encodeThermometerPayload(temperature, flags)));
  return {...app, manager, sendTemperature};
}

async function startConnectedApp() {
  const app = await startBluetoothApp();
  await app.navigateTo('Device');
  await pressProbe('Pipe probe');
  app.sendTemperature(72);
  return app;
}

async function loseLink({manager}: BluetoothApp) {
  act(() => manager.loseLink());
  await advanceTime(0);
}

async function openAndLeaveDevice(app: TestApp) {
  await app.navigateTo('Device');
  act(() => app.navigationRef.goBack());
  await advanceTime(4000);
}

afterEach(() => jest.restoreAllMocks());

describe('opening Device', () => {
  it('waits for an Unknown state to settle and never says that Bluetooth is off', async () => {
    const app = await startBluetoothApp();
    app.manager.currentState = State.Unknown;
    await app.navigateTo('Device');
    await advanceTime(300);
    expect(screen.getByText('Searching for probes')).toBeOnTheScreen();
    expect(app.manager.scanStartCount).toBe(0);

    act(() => app.manager.setState(State.PoweredOn));
    await advanceTime(0);

    expect(screen.getByText('Pipe probe')).toBeOnTheScreen();
    expect(app.manager.scanStartCount).toBe(1);
  });

  it('says that Bluetooth is off when the request gives unavailable', async () => {
    const app = await startBluetoothApp();
    setPermissionStatus('denied', 'unavailable');
    app.manager.currentState = State.PoweredOff;

    await app.navigateTo('Device');

    expect(screen.getByRole('heading', {name: 'Bluetooth is off'})).toBeOnTheScreen();
  });

  it('explains the location switch on error 601', async () => {
    const app = await startBluetoothApp();
    app.manager.scanErrors.push(createBleError(BleErrorCode.LocationServicesDisabled));

    await app.navigateTo('Device');

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('retries the sixth scan in 30 s after a delay', async () => {
    const app = await startBluetoothApp();
    for (let openCount = 0; openCount < 5; openCount += 1) {
      await openAndLeaveDevice(app);
    }
    app.manager.scanErrors.push(createBleError(BleErrorCode.ScanStartFailed));
    await app.navigateTo('Device');
    expect(screen.getByText('The search starts shortly')).toBeOnTheScreen();

    await advanceTime(SCAN_THROTTLE_WINDOW_MS);

    expect(screen.getByText('Pipe probe')).toBeOnTheScreen();
    expect(app.manager.scanStartCount).toBe(7);
  });

  it('does not loop when error 600 persists', async () => {
    const app = await startBluetoothApp();
    const error = createBleError(BleErrorCode.ScanStartFailed);
    app.manager.scanErrors.push(error, error, error);

    await app.navigateTo('Device');
    await advanceTime(5 * SCAN_THROTTLE_WINDOW_MS);

    expect(screen.getByText('The search did not work')).toBeOnTheScreen();
    expect(app.manager.scanStartCount).toBe(2);
  });

  it('stops the scan when Device is left', async () => {
    const app = await startBluetoothApp();

    await openAndLeaveDevice(app);

    expect(app.manager.scanCallback).toBeNull();
  });
});

describe('connection', () => {
  it('connects when the first attempt gives GATT 133', async () => {
    const app = await startBluetoothApp();
    app.manager.connectErrors.push(createBleError(BleErrorCode.DeviceDisconnected, 133));
    await app.navigateTo('Device');

    await pressProbe('Pipe probe');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('shows 158.0 with the Fahrenheit flag as 70.0 °C', async () => {
    const app = await startConnectedApp();

    app.sendTemperature(158, FAHRENHEIT_FLAG);

    expect(screen.getByText('70.0')).toBeOnTheScreen();
  });

  it('treats a monitor error and a disconnect event together as one failure', async () => {
    const app = await startConnectedApp();

    await loseLink(app);

    expect(app.services.crashReporter.reports).toMatchObject([{error: {code: 'connectionLost'}}]);
    expect(app.manager.connectCount).toBe(2);
  });

  it('has one listener and dispatches each reading once after five reconnects', async () => {
    const app = await startConnectedApp();
    for (let reconnectCount = 0; reconnectCount < 5; reconnectCount += 1) {
      await loseLink(app);
      app.sendTemperature(72);
    }
    const readingReceived = jest.spyOn(ProbeActions, 'readingReceived');

    app.sendTemperature(73);

    expect(readingReceived).toHaveBeenCalledTimes(1);
    expect(app.manager.monitors.filter(({isRemoved}) => !isRemoved)).toHaveLength(1);
    expect(app.manager.disconnects.listenerCount).toBe(1);
  });

  it('marks the one value after a reconnect as stale after 5 s', async () => {
    const app = await startConnectedApp();
    await loseLink(app);
    app.sendTemperature(71);
    await advanceTime(5000);
    expect(screen.queryByText('Last reading, no longer current')).toBeNull();

    await advanceTime(500);

    expect(screen.getByText('Last reading, no longer current')).toBeOnTheScreen();
  });

  it('delays the reconnect after a connection that delivered nothing', async () => {
    const app = await startConnectedApp();
    await loseLink(app);

    await loseLink(app);
    await advanceTime(RECONNECT_DELAY_MS - 1);

    expect(app.manager.connectCount).toBe(2);
  });
});

describe('during a run', () => {
  async function startWaiting() {
    const app = await startConnectedApp();
    const {project} = await seedProject(app.database);
    await app.navigateTo('RunWizard', {projectId: project.id});
    await startMeasuring();
    return app;
  }

  async function streamPayload({manager}: BluetoothApp, payload: number[], count: number) {
    await act(async () => {
      for (let index = 0; index < count; index += 1) {
        await jest.advanceTimersByTimeAsync(1000);
        manager.notify(payload);
      }
    });
    await advanceTime(0);
  }

  it('fails once when the link is lost at 90 s', async () => {
    const app = await startWaiting();
    await streamPayload(app, encodeThermometerPayload(72), 91);

    await loseLink(app);
    await advanceTime(10_000);

    expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
    expect(app.services.phone.playedSignals).toEqual(['start', 'fail']);
  });

  it('never starts logging on the error value of an unplugged sensor', async () => {
    const app = await startWaiting();

    await streamPayload(app, NAN_PAYLOAD, 10);

    expect(await loadRuns(app)).toMatchObject([{result: 'running', logStartAt: null}]);
  });

  it('fails with signalLost when the sensor is unplugged while logging', async () => {
    const app = await startWaiting();
    await streamPayload(app, encodeThermometerPayload(72), 3);

    await streamPayload(app, NAN_PAYLOAD, 6);

    expect(await loadRuns(app)).toMatchObject([{result: 'failed', failReason: 'signalLost'}]);
  });
});
