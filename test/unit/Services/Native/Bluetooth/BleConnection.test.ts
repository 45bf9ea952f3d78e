import {getSigUuid} from '../../../../../App/Models/ProbeProfiles';
import {
  createEtiProbe,
  createSigCharacteristic,
  createSigPeripheral,
  encodeThermometerPayload,
  ETI_SETTINGS_UUID,
  PERIPHERAL_ID,
  type FakePeripheral,
} from '../../../../support/Fakes/FakePeripherals';
import {
  BleErrorCode,
  createBleError,
  createTestBluetooth,
  State,
} from '../../../../support/TestBluetooth';

const createGatt133Error = () => createBleError(BleErrorCode.DeviceDisconnected, 133);
const toBase64 = (bytes: number[]) => Buffer.from(bytes).toString('base64');

async function connectPeripheral(peripheral?: FakePeripheral) {
  const {client, manager} = createTestBluetooth(peripheral);
  const tempsC: number[] = [];
  const onLoss = jest.fn();
  client.subscribeToReadings(({tempC}) => tempsC.push(tempC));
  client.subscribeToConnectionLoss(onLoss);
  return {client, manager, tempsC, onLoss, probe: await client.connect(PERIPHERAL_ID)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connect', () => {
  it('reads the name, battery level, firmware and serial', async () => {
    expect((await connectPeripheral()).probe).toEqual({
      id: PERIPHERAL_ID,
      name: 'Pipe probe',
      batteryPct: 64,
      firmware: '2.1.0',
      serial: 'Prüf-17',
      isSimulated: false,
    });
  });

  it('accepts a probe without battery and device information', async () => {
    const {probe} = await connectPeripheral(createEtiProbe([0, 1, 0]));

    expect(probe).toMatchObject({batteryPct: null, firmware: '', serial: ''});
  });

  it('prefers Intermediate Temperature to Temperature Measurement', async () => {
    const {manager} = await connectPeripheral();

    expect(manager.monitors).toMatchObject([{uuid: getSigUuid('2a1e')}]);
  });

  it('rejects and releases a device whose temperature can only be read', async () => {
    const {client, manager} = createTestBluetooth(
      createSigPeripheral(createSigCharacteristic('181a', '2a6e', {bytes: [0, 0]})),
    );

    await expect(client.connect(PERIPHERAL_ID)).rejects.toMatchObject({code: 'incompatibleProbe'});
    expect(manager.isConnected).toBe(false);
  });

  it.each([
    ['GATT 133', 3, createGatt133Error],
    ['a timeout', 1, () => createBleError(BleErrorCode.OperationTimedOut)],
  ])('rejects on %s after %i attempts', async (_name, expectedCount, createError) => {
    const {client, manager} = createTestBluetooth();
    manager.connectErrors.push(...Array.from({length: 10}, createError));

    await expect(client.connect(PERIPHERAL_ID)).rejects.toMatchObject({code: 'connectFailed'});
    expect(manager.connectCount).toBe(expectedCount);
  });

  it('cancels a connection whose service discovery never answers', async () => {
    const {client, manager} = createTestBluetooth();
    jest
      .spyOn(manager, 'discoverAllServicesAndCharacteristicsForDevice')
      .mockReturnValue(new Promise((_resolve, reject) => manager.disconnects.subscribe(reject)));

    const error = client.connect(PERIPHERAL_ID).catch(reason => reason);
    await jest.runAllTimersAsync();

    expect(await error).toMatchObject({code: 'connectFailed'});
  });

  it('releases a connection that succeeds after disconnect', async () => {
    const {client, manager} = createTestBluetooth();
    const connectToDevice = manager.connectToDevice.bind(manager);
    jest.spyOn(manager, 'connectToDevice').mockImplementation(id => {
      client.disconnect();
      return connectToDevice(id);
    });

    await expect(client.connect(PERIPHERAL_ID)).rejects.toMatchObject({code: 'connectFailed'});
    expect(manager.isConnected).toBe(false);
  });

  it('keeps the new connection when it replaces one to the same probe', async () => {
    const {client, manager, onLoss} = await connectPeripheral();

    await client.connect(PERIPHERAL_ID);
    await jest.runAllTimersAsync();

    expect(manager.isConnected).toBe(true);
    expect(onLoss).not.toHaveBeenCalled();
  });
});

describe('measurement interval', () => {
  it("changes only the interval bytes of an ETI probe's settings", async () => {
    const {manager} = await connectPeripheral(createEtiProbe([1, 0x2c, 1, 30, 0, 7]));

    expect(manager.writes).toEqual([
      {uuid: ETI_SETTINGS_UUID, value: toBase64([1, 1, 0, 30, 0, 7]), hasResponse: false},
    ]);
  });

  it('writes nothing when the interval is already 1 s', async () => {
    const {manager} = await connectPeripheral(createEtiProbe([1, 1, 0, 30, 0, 7]));

    expect(manager.writes).toEqual([]);
  });

  it('sets the interval of a thermometer that only indicates', async () => {
    const {manager} = await connectPeripheral(
      createSigPeripheral(
        createSigCharacteristic('1809', '2a1c', {isIndicatable: true}),
        createSigCharacteristic('1809', '2a21', {bytes: [10, 0]}),
      ),
    );

    expect(manager.writes).toEqual([
      {uuid: getSigUuid('2a21'), value: toBase64([1, 0]), hasResponse: true},
    ]);
  });

  it('connects although the probe refuses the write', async () => {
    const {client, manager} = createTestBluetooth(createEtiProbe([0, 0, 0]));
    jest
      .spyOn(manager, 'writeCharacteristicWithoutResponseForDevice')
      .mockRejectedValue(createBleError(BleErrorCode.CharacteristicWriteFailed));

    await expect(client.connect(PERIPHERAL_ID)).resolves.toMatchObject({id: PERIPHERAL_ID});
  });
});

describe('readings', () => {
  it('stamps a value on arrival and delivers it without a timer', async () => {
    const {client, manager} = await connectPeripheral();
    const listener = jest.fn();
    client.subscribeToReadings(listener);
    jest.advanceTimersByTime(1234);

    manager.notify(encodeThermometerPayload(71.5));

    expect(listener).toHaveBeenCalledWith({
      tempC: 71.5,
      timestamp: {monotonicMs: performance.now(), wallMs: Date.now()},
    });
  });

  it("delivers an unplugged sensor's error value as NaN", async () => {
    const {manager, tempsC} = await connectPeripheral(createEtiProbe([0, 1, 0]));

    manager.notify([0xff, 0xff, 0xff, 0xff]);

    expect(tempsC).toEqual([NaN]);
  });

  it('ignores late values and errors after disconnect', async () => {
    const {client, manager, tempsC, onLoss} = await connectPeripheral();

    client.disconnect();
    manager.notify(encodeThermometerPayload(72));
    await jest.runAllTimersAsync();

    expect(tempsC).toEqual([]);
    expect(onLoss).not.toHaveBeenCalled();
  });
});

it('reports a loss when Bluetooth is switched off without a disconnect event', async () => {
  const {manager, onLoss} = await connectPeripheral();

  manager.setState(State.PoweredOff);

  expect(onLoss).toHaveBeenCalledTimes(1);
});
