import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import {MIN_NEARBY_DEVICES_API_LEVEL, type BluetoothStatus} from '../../../Models/Probe';

type Refusal = Extract<BluetoothStatus, 'permissionDenied' | 'permissionBlocked'>;

/** Each method returns null when the app may use Bluetooth. */
export class BlePermission {
  // On Android only a request reports `blocked`; a check reports `denied` for it.
  private wasRequestBlocked = false;

  async checkRefusal(): Promise<Refusal | null> {
    const refusal = getRefusal(await checkMultiple(getPermissions()));
    return refusal && this.wasRequestBlocked ? 'permissionBlocked' : refusal;
  }

  async requestPermission(): Promise<Refusal | null> {
    // Even for a granted permission, a request waits for the Bluetooth state on iOS.
    if ((await this.checkRefusal()) === null) {
      return null;
    }
    const refusal = getRefusal(await requestMultiple(getPermissions()));
    this.wasRequestBlocked = refusal === 'permissionBlocked';
    return refusal;
  }
}

function getPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= MIN_NEARBY_DEVICES_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

// `unavailable` is no refusal: iOS reports it when Bluetooth is merely off, so the state decides.
function getRefusal(statusByPermission: Record<string, PermissionStatus>): Refusal | null {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('blocked')) {
    return 'permissionBlocked';
  }
  return statuses.includes('denied') ? 'permissionDenied' : null;
}
