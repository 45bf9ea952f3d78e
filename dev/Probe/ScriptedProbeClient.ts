import type {
  BluetoothStatus,
  ProbeDetails,
  ProbeReading,
  SystemSettingsPage,
} from '../../App/Models/Probe';
import type {Clock} from '../../App/Services/Clock';
import {ProbeError, type ProbeClient, type ScanEvent} from '../../App/Services/ProbeClient';
import type {Unsubscribe} from '../../App/Services/Unsubscribe';
import {Emitter} from '../Fakes/Emitter';

export const SIMULATED_PROBE: ProbeDetails = {
  id: 'simulated-24061187',
  name: 'Probe 24061187',
  firmware: '1.4.2',
  serial: '24061187',
  batteryPct: 82,
  isSimulated: true,
};

export type NearbyProbe = {probe: ProbeDetails; rssiDbm: number};

export const NEARBY_PROBES: NearbyProbe[] = [
  {probe: SIMULATED_PROBE, rssiDbm: -48},
  {probe: createSimulatedProbe('24061203'), rssiDbm: -54},
  {probe: createSimulatedProbe('23110042'), rssiDbm: -88},
];

const LOW_BATTERY_PCT = 12;

function createSimulatedProbe(serial: string): ProbeDetails {
  return {...SIMULATED_PROBE, id: `simulated-${serial}`, name: `Probe ${serial}`, serial};
}

/** A probe that sends nothing by itself, with a switch for each state of the phone's Bluetooth. */
export class ScriptedProbeClient implements ProbeClient {
  /** An empty list makes a scan find nothing. */
  nearbyProbes = NEARBY_PROBES;
  isConnectFailing = false;
  isLocationOff = false;
  /** Takes effect at the next connect. */
  isBatteryLow = false;
  /** In real time. At 0, a connect uses no timer. */
  connectDurationMs = 0;
  connectedProbeId: string | null = null;
  readonly openedSettingsPages: SystemSettingsPage[] = [];

  private status: BluetoothStatus = 'ready';
  private connectionNumber = 0;
  private readonly statuses = new Emitter<BluetoothStatus>();
  private readonly readings = new Emitter<ProbeReading>();
  private readonly connectionLosses = new Emitter<ProbeError>();

  constructor(private readonly clock: Clock) {}

  async checkStatus(): Promise<BluetoothStatus> {
    return this.status;
  }

  async requestAccess(): Promise<BluetoothStatus> {
    return this.status;
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  startScan(listener: (event: ScanEvent) => void): Unsubscribe {
    if (this.isLocationOff) {
      listener({error: new ProbeError('locationOff')});
    } else {
      this.nearbyProbes.forEach(({probe: {id, name}, rssiDbm}) =>
        listener({probe: {id, name, rssiDbm}}),
      );
    }
    return () => undefined;
  }

  async connect(probeId: string): Promise<ProbeDetails> {
    this.disconnect();
    const connectionNumber = this.connectionNumber;
    if (this.connectDurationMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.connectDurationMs));
    }
    const probe = this.nearbyProbes.find(nearby => nearby.probe.id === probeId)?.probe;
    const isCancelled = connectionNumber !== this.connectionNumber;
    if (!probe || isCancelled || this.isConnectFailing || this.status !== 'ready') {
      throw new ProbeError('connectFailed');
    }
    this.connectedProbeId = probeId;
    return this.isBatteryLow ? {...probe, batteryPct: LOW_BATTERY_PCT} : probe;
  }

  disconnect(): void {
    this.connectionNumber += 1;
    this.connectedProbeId = null;
  }

  subscribeToStatus(listener: (status: BluetoothStatus) => void): Unsubscribe {
    return this.statuses.subscribe(listener);
  }

  subscribeToReadings(listener: (reading: ProbeReading) => void): Unsubscribe {
    return this.readings.subscribe(listener);
  }

  subscribeToConnectionLoss(listener: (error: ProbeError) => void): Unsubscribe {
    return this.connectionLosses.subscribe(listener);
  }

  /** NaN is the probe's error value. Does nothing while disconnected. */
  emitReading(tempC: number): void {
    if (this.connectedProbeId !== null) {
      this.readings.emit({timestamp: this.clock.getInstant(), tempC});
    }
  }

  /** The app reconnects at once, unless `isConnectFailing` is set. */
  dropConnection(): void {
    if (this.connectedProbeId !== null) {
      this.disconnect();
      this.connectionLosses.emit(new ProbeError('connectionLost'));
    }
  }

  /** Any status but `ready` also drops the connection. */
  setStatus(status: BluetoothStatus): void {
    this.status = status;
    this.statuses.emit(status);
    if (status !== 'ready') {
      this.dropConnection();
    }
  }
}
