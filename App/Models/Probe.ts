import {getElapsedMs, type Instant} from './Instant';
import {MAX_READING_GAP_MS} from './RunStateMachine';

const MIN_BATTERY_PCT = 20;
/** Android 12. Earlier versions guard Bluetooth scans with the location permission. */
export const MIN_NEARBY_DEVICES_API_LEVEL = 31;
const MIN_STRONG_RSSI_DBM = -65;
const MIN_MEDIUM_RSSI_DBM = -80;
const MIN_RSSI_CHANGE_DB = 4;
const MAX_TEXT_LENGTH = 64;

/** A connected probe. A text that the probe does not report is empty. */
export type ProbeDetails = {
  id: string;
  name: string;
  firmware: string;
  serial: string;
  batteryPct: number | null;
  isSimulated: boolean;
};

/** Stamped on arrival. `tempC` is unrounded, and NaN when the probe sent an error value. */
export type ProbeReading = {timestamp: Instant; tempC: number};

export type DiscoveredProbe = {id: string; name: string; rssiDbm: number | null};

export type SignalStrength = 'strong' | 'medium' | 'weak';

/** `permissionDenied` can be requested again; `permissionBlocked` changes only in the settings. */
export type BluetoothStatus =
  'ready' | 'poweredOff' | 'permissionDenied' | 'permissionBlocked' | 'unsupported';

export type ScanStatus = 'scanning' | 'throttled' | 'finished' | 'locationOff' | 'failed';

export type ConnectFailureReason = 'connectFailed' | 'incompatibleProbe';

export type SystemSettingsPage = 'bluetooth' | 'location';

export function isBatteryLow({batteryPct}: Pick<ProbeDetails, 'batteryPct'>): boolean {
  return batteryPct !== null && batteryPct < MIN_BATTERY_PCT;
}

export function isReadingStale(readingTimestamp: Instant, now: Instant): boolean {
  return getElapsedMs(readingTimestamp, now) > MAX_READING_GAP_MS;
}

/** Probes pad their texts with NUL or spaces. The result is stored with each run and synced. */
export function normalizeProbeText(text: string): string {
  const printableCharacters = Array.from(text).filter(character => character >= ' ');
  return printableCharacters.slice(0, MAX_TEXT_LENGTH).join('').trim();
}

export function getSignalStrength(rssiDbm: number): SignalStrength {
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssiDbm >= MIN_MEDIUM_RSSI_DBM ? 'medium' : 'weak';
}

/**
 * A new probe is sorted in by signal strength. A known one keeps its index, so that rows do not
 * swap under a finger, and RSSI noise returns `probes` itself.
 */
export function mergeDiscoveredProbe(
  probes: DiscoveredProbe[],
  probe: DiscoveredProbe,
): DiscoveredProbe[] {
  const knownProbe = probes.find(({id}) => id === probe.id);
  if (!knownProbe) {
    const weakerIndex = probes.findIndex(other => getRssiDbm(other) < getRssiDbm(probe));
    const index = weakerIndex === -1 ? probes.length : weakerIndex;
    return [...probes.slice(0, index), probe, ...probes.slice(index)];
  }
  const hasChanged =
    probe.name !== knownProbe.name ||
    (probe.rssiDbm !== null &&
      Math.abs(probe.rssiDbm - getRssiDbm(knownProbe)) >= MIN_RSSI_CHANGE_DB);
  return hasChanged ? probes.map(other => (other === knownProbe ? probe : other)) : probes;
}

function getRssiDbm({rssiDbm}: DiscoveredProbe): number {
  return rssiDbm ?? Number.MIN_SAFE_INTEGER;
}
