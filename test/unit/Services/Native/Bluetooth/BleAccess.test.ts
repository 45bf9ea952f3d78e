import {Linking, Platform} from 'react-native';

import {createTestBluetooth, setPermissionStatus, State} from '../../../../support/TestBluetooth';

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('permission', () => {
  it('neither prompts nor creates the manager in checkStatus without permission', async () => {
    const {client, managerConstructor} = createTestBluetooth();
    const {request} = setPermissionStatus('denied');

    expect(await client.checkStatus()).toBe('permissionDenied');
    expect(request).not.toHaveBeenCalled();
    expect(managerConstructor).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', 'ready'],
    ['denied', 'permissionDenied'],
    ['blocked', 'permissionBlocked'],
  ] as const)('maps the request result %s to %s', async (result, expectedStatus) => {
    const {client} = createTestBluetooth();
    setPermissionStatus('denied', result);

    expect(await client.requestAccess()).toBe(expectedStatus);
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    setAndroidApiLevel(apiLevel);
    const {client} = createTestBluetooth();
    const {request} = setPermissionStatus('denied');

    await client.requestAccess();

    expect(request).toHaveBeenCalledWith(expectedPermissions);
  });

  it('stays blocked when a later check reports denied, as on Android', async () => {
    const {client} = createTestBluetooth();
    setPermissionStatus('denied', 'blocked');
    await client.requestAccess();

    expect(await client.checkStatus()).toBe('permissionBlocked');
  });

  it('is ready once a blocked permission is granted in the settings', async () => {
    const {client} = createTestBluetooth();
    setPermissionStatus('denied', 'blocked');
    await client.requestAccess();

    setPermissionStatus('granted');

    expect(await client.checkStatus()).toBe('ready');
  });
});

describe('state', () => {
  it.each([
    [State.PoweredOff, 'poweredOff'],
    [State.Unauthorized, 'permissionBlocked'],
    [State.Unsupported, 'unsupported'],
  ])('maps %s to %s', async (state, expectedStatus) => {
    const {client, manager} = createTestBluetooth();
    manager.currentState = state;

    expect(await client.checkStatus()).toBe(expectedStatus);
  });

  it('treats a state that never settles as off', async () => {
    jest.useFakeTimers();
    const {client, manager} = createTestBluetooth();
    manager.currentState = State.Resetting;

    const status = client.checkStatus();
    await jest.runAllTimersAsync();

    expect(await status).toBe('poweredOff');
  });

  it('reports only settled states to subscribers', async () => {
    const {client, manager} = createTestBluetooth();
    const listener = jest.fn();
    client.subscribeToStatus(listener);
    await client.checkStatus();

    [State.Resetting, State.PoweredOff, State.PoweredOn].forEach(state => manager.setState(state));

    expect(listener.mock.calls).toEqual([['poweredOff'], ['ready']]);
  });
});

it("opens Android's own Bluetooth settings", async () => {
  setAndroidApiLevel(34);

  await createTestBluetooth().client.openSystemSettings('bluetooth');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});
