import {BleAndroidErrorCode, BleError, BleErrorCode} from 'react-native-ble-plx';

import {ProbeError, type ProbeErrorCode} from '../../ProbeClient';

export function toProbeError(code: ProbeErrorCode, error: unknown): ProbeError {
  if (error instanceof ProbeError) {
    return error;
  }
  return new ProbeError(code, error instanceof BleError ? error.errorCode : undefined);
}

export function toScanError(error: unknown): ProbeError {
  switch (error instanceof BleError && error.errorCode) {
    case BleErrorCode.ScanStartFailed:
      return toProbeError('scanThrottled', error);
    case BleErrorCode.LocationServicesDisabled:
      return toProbeError('locationOff', error);
    default:
      return toProbeError('scanFailed', error);
  }
}

/** GATT status 133, which Android reports at random and which a new attempt usually clears. */
export function isTransientGattError(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error;
}
