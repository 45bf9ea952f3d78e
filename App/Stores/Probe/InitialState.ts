import type {Instant} from '../../Models/Instant';
import type {
  BluetoothStatus,
  ConnectFailureReason,
  DiscoveredProbe,
  ProbeDetails,
  ScanStatus,
} from '../../Models/Probe';

export type ConnectFailure = {probeId: string; probeName: string; reason: ConnectFailureReason};

export type ProbeState = {
  /** Null until the first scan or reconnect. */
  bluetoothStatus: BluetoothStatus | null;
  scanStatus: ScanStatus;
  discoveredProbes: DiscoveredProbe[];
  connectFailure: ConnectFailure | null;
  /** The probe that the user has chosen, until the attempt ends. */
  connectingProbe: Pick<DiscoveredProbe, 'id' | 'name'> | null;
  connectedProbe: ProbeDetails | null;
  isReconnecting: boolean;
  liveTempC: number | null;
  /** Of the latest valid reading, or of the connect before the first one. */
  liveTimestamp: Instant | null;
  isStale: boolean;
  /** The latest value was an error value or out of range. */
  hasSensorError: boolean;
};

export const DISCONNECTED_STATE = {
  connectingProbe: null,
  connectedProbe: null,
  isReconnecting: false,
  liveTempC: null,
  liveTimestamp: null,
  isStale: false,
  hasSensorError: false,
} satisfies Partial<ProbeState>;

export const INITIAL_PROBE_STATE: ProbeState = {
  bluetoothStatus: null,
  scanStatus: 'scanning',
  discoveredProbes: [],
  connectFailure: null,
  ...DISCONNECTED_STATE,
};
