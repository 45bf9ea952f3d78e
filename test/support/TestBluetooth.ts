import {BleManager} from 'react-native-ble-plx';
import {checkMultiple, requestMultiple, type PermissionStatus} from 'react-native-permissions';

import {systemClock} from '../../App/Services/Clock';
import {BleProbeClient} from '../../App/Services/Native/Bluetooth/BleProbeClient';
import {FakeBleManager} from './Fakes/FakeBleManager';
import {createHealthThermometer} from './Fakes/FakePeripherals';

// These apply only to modules loaded later, so tests take the libraries' values from this file.
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual<object>('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

export {BleErrorCode, State} from 'react-native-ble-plx';
export {createBleError} from './Fakes/FakeBleManager';

/** The real adapter on a fake manager, with the permission granted. */
export function createTestBluetooth(peripheral = createHealthThermometer()) {
  const manager = new FakeBleManager(peripheral);
  const managerConstructor = jest.mocked(BleManager).mockReset();
  managerConstructor.mockImplementation(() => manager as unknown as BleManager);
  setPermissionStatus('granted');
  return {manager, managerConstructor, client: new BleProbeClient(systemClock)};
}

export function setPermissionStatus(checked: PermissionStatus, requested = checked) {
  const createAnswer = (status: PermissionStatus) => async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, status]));
  return {
    check: jest.mocked(checkMultiple).mockReset().mockImplementation(createAnswer(checked)),
    request: jest.mocked(requestMultiple).mockReset().mockImplementation(createAnswer(requested)),
  };
}
