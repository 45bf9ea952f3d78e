import type {
  BluetoothStatus,
  ConnectFailureReason,
  DiscoveredProbe,
  ProbeDetails,
  ProbeReading,
  SystemSettingsPage,
} from '../Models/Probe';
import type {Unsubscribe} from './Unsubscribe';

export type ProbeErrorCode =
  ConnectFailureReason | 'connectionLost' | 'locationOff' | 'scanFailed' | 'scanThrottled';

export class ProbeError extends Error {
  override readonly name = 'ProbeError';

  /** `errorCode` is the Bluetooth library's own code, for the crash report. */
  constructor(
    readonly code: ProbeErrorCode,
    readonly errorCode?: number,
  ) {
    super(errorCode === undefined ? code : `${code} with errorCode ${errorCode}`);
  }
}

/** An error ends the scan. */
export type ScanEvent = {probe: DiscoveredProbe} | {error: ProbeError};

/** Holds at most one scan and one connection. */
export interface ProbeClient {
  /** Never shows a permission prompt. */
  checkStatus(): Promise<BluetoothStatus>;
  /** Shows the permission prompt if the system still allows it. */
  requestAccess(): Promise<BluetoothStatus>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /** Reports a probe on each of its advertisements, until the returned function is called. */
  startScan(listener: (event: ScanEvent) => void): Unsubscribe;
  /** Ends an earlier connection or attempt first. Rejects with a `ProbeError`. */
  connect(probeId: string): Promise<ProbeDetails>;
  /** Ends the connection or the attempt, without reporting a connection loss. */
  disconnect(): void;
  /** Reports changes, from the first `checkStatus` or `requestAccess` that had permission. */
  subscribeToStatus(listener: (status: BluetoothStatus) => void): Unsubscribe;
  /** Reports the values of the current connection only. */
  subscribeToReadings(listener: (reading: ProbeReading) => void): Unsubscribe;
  /** Reports once for each established connection that ends by itself. */
  subscribeToConnectionLoss(listener: (error: ProbeError) => void): Unsubscribe;
}
