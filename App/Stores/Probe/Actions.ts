import {createAction} from '@reduxjs/toolkit';

import type {Instant} from '../../Models/Instant';
import type {
  BluetoothStatus,
  DiscoveredProbe,
  ProbeDetails,
  ProbeReading,
  ScanStatus,
  SystemSettingsPage,
} from '../../Models/Probe';
import type {ConnectFailure} from './InitialState';

export const ProbeActions = {
  /** Also dispatched when a check finds the status unchanged. */
  bluetoothStatusRead: createAction<BluetoothStatus>('probe/bluetoothStatusRead'),
  openSystemSettings: createAction<SystemSettingsPage>('probe/openSystemSettings'),

  /** Asks for permission if needed, then scans whenever Bluetooth becomes ready, until `stopScan`. */
  startScan: createAction('probe/startScan'),
  stopScan: createAction('probe/stopScan'),
  scanStatusChanged: createAction<ScanStatus>('probe/scanStatusChanged'),
  probeDiscovered: createAction<DiscoveredProbe>('probe/probeDiscovered'),

  connect: createAction<Pick<DiscoveredProbe, 'id' | 'name'>>('probe/connect'),
  /** Also forgets the last probe. */
  disconnect: createAction('probe/disconnect'),
  connected: createAction<{probe: ProbeDetails; timestamp: Instant}>('probe/connected'),
  connectFailed: createAction<ConnectFailure>('probe/connectFailed'),
  reconnectStarted: createAction('probe/reconnectStarted'),

  /** Dispatched once for each value of the connected probe, as it arrives. */
  readingReceived: createAction<ProbeReading>('probe/readingReceived'),
  readingBecameStale: createAction('probe/readingBecameStale'),
};
