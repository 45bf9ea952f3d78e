import type {ScanEvent} from '../../../../../App/Services/ProbeClient';
import {
  createEtiProbe,
  createHealthThermometer,
  createSigCharacteristic,
  createSigPeripheral,
  PERIPHERAL_ID,
  type FakePeripheral,
} from '../../../../support/Fakes/FakePeripherals';
import {BleErrorCode, createBleError, createTestBluetooth} from '../../../../support/TestBluetooth';

async function collectScanEvents({client}: ReturnType<typeof createTestBluetooth>) {
  const events: ScanEvent[] = [];
  client.startScan(event => events.push(event));
  await new Promise(setImmediate);
  return events;
}

function createThermometerAdvertising(fields: FakePeripheral['advertisement']) {
  const peripheral = createHealthThermometer();
  return {...peripheral, advertisement: {...peripheral.advertisement, ...fields}};
}

it.each([
  ['a Health Thermometer', createHealthThermometer()],
  ['an environmental sensor', createSigPeripheral(createSigCharacteristic('181a', '2a6e', {}))],
  ['an ETI probe by its manufacturer data', createEtiProbe([])],
])('finds %s', async (_name, peripheral) => {
  expect(await collectScanEvents(createTestBluetooth(peripheral))).toEqual([
    {probe: {id: PERIPHERAL_ID, name: 'Pipe probe', rssiDbm: -60}},
  ]);
});

it('ignores a heart rate monitor', async () => {
  const peripheral = createSigPeripheral(createSigCharacteristic('180d', '2a37', {}));

  expect(await collectScanEvents(createTestBluetooth(peripheral))).toEqual([]);
});

it.each([
  [{name: null}, {name: '6A12F0'}],
  [{localName: 'Boiler room\0'}, {name: 'Boiler room'}],
  [{rssi: 127}, {rssiDbm: null}],
])('maps the advertised %j to %j', async (fields, expectedProbe) => {
  const bluetooth = createTestBluetooth(createThermometerAdvertising(fields));

  expect(await collectScanEvents(bluetooth)).toMatchObject([{probe: expectedProbe}]);
});

it.each([
  [BleErrorCode.ScanStartFailed, 'scanThrottled'],
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
  [BleErrorCode.BluetoothPoweredOff, 'scanFailed'],
])('maps the error code %i to %s', async (errorCode, code) => {
  const bluetooth = createTestBluetooth();
  bluetooth.manager.scanErrors.push(createBleError(errorCode));

  expect(await collectScanEvents(bluetooth)).toMatchObject([{error: {code, errorCode}}]);
});

it('reports a rejection of startDeviceScan', async () => {
  const bluetooth = createTestBluetooth();
  jest
    .spyOn(bluetooth.manager, 'startDeviceScan')
    .mockRejectedValue(createBleError(BleErrorCode.UnknownError));

  expect(await collectScanEvents(bluetooth)).toMatchObject([{error: {code: 'scanFailed'}}]);
});

it('keeps a newer scan running when an older one is stopped late', () => {
  const {client, manager} = createTestBluetooth();
  const stopFirstScan = client.startScan(jest.fn());
  client.startScan(jest.fn());

  stopFirstScan();

  expect(manager.scanCallback).not.toBeNull();
});
