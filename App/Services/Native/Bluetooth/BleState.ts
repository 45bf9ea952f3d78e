import {State, type BleManager} from 'react-native-ble-plx';

import type {BluetoothStatus} from '../../../Models/Probe';

const SETTLE_TIMEOUT_MS = 3000;

/** Null stands for a state that is about to change. */
export const STATUS_BY_STATE: Record<State, BluetoothStatus | null> = {
  [State.Unknown]: null,
  [State.Resetting]: null,
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionBlocked',
  [State.Unsupported]: 'unsupported',
};

/** A new manager reports `Unknown` at first. A state that does not settle counts as off. */
export async function readSettledStatus(manager: BleManager): Promise<BluetoothStatus> {
  let resolveStatus: (status: BluetoothStatus) => void;
  const settledStatus = new Promise<BluetoothStatus>(resolve => (resolveStatus = resolve));
  const handleState = (state: State) => {
    const status = STATUS_BY_STATE[state];
    if (status) {
      resolveStatus(status);
    }
  };

  // `onStateChange(listener, true)` would leave a rejection of `state()` unhandled.
  const subscription = manager.onStateChange(handleState);
  const timerId = setTimeout(() => resolveStatus('poweredOff'), SETTLE_TIMEOUT_MS);
  try {
    handleState(await manager.state());
    return await settledStatus;
  } finally {
    subscription.remove();
    clearTimeout(timerId);
  }
}
