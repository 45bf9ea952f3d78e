import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';

import {createApp} from '../../App/App';
import type {RouteParams} from '../../App/Containers/Root/Routes';
import {openUserDatabase} from '../../App/Database/UserDatabase';
import {createFakeCameraView} from './Fakes/FakeMedia';
import {FakePdfView} from './Fakes/FakePdf';
import {advanceTime} from './Interactions';
import {createTestServices, type TestServices} from './TestServices';
import {TEST_SESSION} from './TestSession';

export const TEST_NOW_MS = Date.UTC(2027, 0, 12, 9, 30);

let isUsingFakeTimers = false;

afterEach(() => {
  jest.useRealTimers();
  isUsingFakeTimers = false;
});

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** A phone under fake timers, with the app not running yet. Seed `database`, then `startApp`. */
export async function createTestDevice(overrides: Partial<TestServices> = {}) {
  const services = {...(await createTestServices()), ...overrides};
  if (!isUsingFakeTimers) {
    jest.useFakeTimers({now: TEST_NOW_MS});
    isUsingFakeTimers = true;
  }
  const userId = services.sessionStore.session?.userId ?? TEST_SESSION.userId;
  return {services, database: await openUserDatabase(services.sqlDriver, services.clock, userId)};
}

export async function startApp(device: TestDevice) {
  const {App, store, navigationRef} = createApp(device.services, {
    CameraView: createFakeCameraView(device.services.fileStore),
    PdfView: FakePdfView,
  });
  render(<App />);
  await advanceTime(0);
  // Menus open only after their provider has been laid out.
  fireEvent(screen.UNSAFE_getByType(MenuProvider).findByType(View), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}},
  });

  /** Opens a screen without passing through the screens that lead to it. */
  async function navigateTo<Name extends keyof RouteParams>(
    name: Name,
    params?: RouteParams[Name],
  ) {
    act(() => navigationRef.navigate(name, params));
    await advanceTime(0);
  }

  return {...device, store, navigationRef, navigateTo};
}
