import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, type AppStateStatus} from 'react-native';

import {createNativePhone} from '../../../../App/Services/Native/NativePhone';

let mockIsScreenKeptOn = false;

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.0.0'}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'de'}, {languageCode: 'en'}],
}));
jest.mock('react-native-sound', () => ({}));

it('lists the language codes in order of preference', () => {
  expect(createNativePhone().getLanguageCodes()).toEqual(['de', 'en']);
});

it.each([true, false])('keeps the screen on only while keep-awake is enabled: %s', isEnabled => {
  mockIsScreenKeptOn = !isEnabled;

  createNativePhone().setKeepAwake(isEnabled);

  expect(mockIsScreenKeptOn).toBe(isEnabled);
});

it.each<[AppStateStatus[], boolean[]]>([
  [
    ['background', 'active'],
    [false, true],
  ],
  [['inactive', 'active'], []],
  [['inactive', 'background', 'inactive'], [false]],
  [['active'], []],
])('reports the app states %j as the foreground changes %j', (appStates, expectedChanges) => {
  const changes: boolean[] = [];
  createNativePhone().subscribeToForeground(isForeground => changes.push(isForeground));

  appStates.forEach(appState =>
    jest.mocked(AppState).addEventListener.mock.lastCall?.[1](appState),
  );

  expect(changes).toEqual(expectedChanges);
});

it.each([
  [[false], [false]],
  [
    [true, true, false, true],
    [true, false, true],
  ],
  [[null], [true]],
])('reports the isConnected values %j as %j', (connectionValues, expectedReports) => {
  const reports: boolean[] = [];
  createNativePhone().subscribeToNetwork(isOnline => reports.push(isOnline));

  connectionValues.forEach(isConnected =>
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({isConnected} as NetInfoState),
  );

  expect(reports).toEqual(expectedReports);
});

it("turns off the library's requests to a third-party server", () => {
  createNativePhone();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
