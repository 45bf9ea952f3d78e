import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createApiClient} from '../ApiClient';
import {systemClock} from '../Clock';
import {createLiveChannel} from '../LiveChannel';
import type {Services} from '../Services';
import type {Views} from '../Views';
import {BleProbeClient} from './Bluetooth/BleProbeClient';
import {CameraView} from './CameraView';
import {nativeCrashReporter} from './NativeCrashReporter';
import {nativeFileStore} from './NativeFileStore';
import {nativeImageProcessor} from './NativeImageProcessor';
import {createNativeMediaTransfer} from './NativeMediaTransfer';
import {createNativePdfGenerator} from './NativePdfGenerator';
import {createNativePhone} from './NativePhone';
import {nativePhotoSource} from './NativePhotoSource';
import {nativeSessionStore} from './NativeSessionStore';
import {nativeShareSheet} from './NativeShareSheet';
import {nativeSqlDriver} from './NativeSqlDriver';
import {PdfView} from './PdfView';

export {installUnhandledErrorReporting} from './NativeCrashReporter';

export const nativeViews: Views = {CameraView, PdfView};

export function createNativeServices(apiUrl: string): Services {
  const apiClient = createApiClient(apiUrl);
  return {
    apiClient,
    clock: systemClock,
    crashReporter: nativeCrashReporter,
    fileStore: nativeFileStore,
    imageProcessor: nativeImageProcessor,
    liveChannel: createLiveChannel(apiUrl),
    mediaTransfer: createNativeMediaTransfer(apiClient),
    pdfGenerator: createNativePdfGenerator(),
    phone: createNativePhone(),
    photoSource: nativePhotoSource,
    probeClient: new BleProbeClient(systemClock),
    runClock: systemClock,
    sessionStore: nativeSessionStore,
    settingsStorage: createAsyncStorage('settings'),
    shareSheet: nativeShareSheet,
    sqlDriver: nativeSqlDriver,
  };
}
