import {Linking, Platform} from 'react-native';
import {BleManager, State} from 'react-native-ble-plx';

import type {
  BluetoothStatus,
  ProbeDetails,
  ProbeReading,
  SystemSettingsPage,
} from '../../../Models/Probe';
import type {Clock} from '../../Clock';
import type {ProbeClient, ProbeError, ScanEvent} from '../../ProbeClient';
import type {Unsubscribe} from '../../Unsubscribe';
import {createSerialQueue} from '../SerialQueue';
import {BleConnection} from './BleConnection';
import {BlePermission} from './BlePermission';
import {BleScanner} from './BleScanner';
import {readSettledStatus, STATUS_BY_STATE} from './BleState';

const ANDROID_SETTINGS_INTENTS: Record<SystemSettingsPage, string> = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export class BleProbeClient implements ProbeClient {
  private manager: BleManager | null = null;
  private connection: BleConnection | null = null;
  private readonly permission = new BlePermission();
  private readonly scanner = new BleScanner();
  private readonly enqueueConnect = createSerialQueue();
  private readonly statusListeners = new Set<(status: BluetoothStatus) => void>();
  private readonly readingListeners = new Set<(reading: ProbeReading) => void>();
  private readonly lossListeners = new Set<(error: ProbeError) => void>();

  constructor(private readonly clock: Clock) {}

  async checkStatus(): Promise<BluetoothStatus> {
    return (await this.permission.checkRefusal()) ?? readSettledStatus(this.getManager());
  }

  async requestAccess(): Promise<BluetoothStatus> {
    return (await this.permission.requestPermission()) ?? readSettledStatus(this.getManager());
  }

  /** iOS lets an app open only its own page of the settings. */
  openSystemSettings(page: SystemSettingsPage): Promise<void> {
    return Platform.OS === 'android'
      ? Linking.sendIntent(ANDROID_SETTINGS_INTENTS[page])
      : Linking.openSettings();
  }

  startScan(listener: (event: ScanEvent) => void): Unsubscribe {
    return this.scanner.startScan(this.getManager(), listener);
  }

  connect(probeId: string): Promise<ProbeDetails> {
    const previousConnection = this.connection;
    previousConnection?.close();
    const connection = new BleConnection(this.getManager(), probeId, {
      onTemperature: tempC => {
        const reading = {timestamp: this.clock.getInstant(), tempC};
        this.readingListeners.forEach(listener => listener(reading));
      },
      onLoss: error => [...this.lossListeners].forEach(listener => listener(error)),
    });
    this.connection = connection;

    // A cancel that is still under way would end the new connection to the same probe.
    return this.enqueueConnect(async () => {
      await previousConnection?.cancellation;
      const {device, information} = await connection.open();
      const name = this.scanner.resolveName(device);
      return {id: probeId, name, ...information, isSimulated: false};
    });
  }

  disconnect(): void {
    this.connection?.close();
  }

  subscribeToStatus(listener: (status: BluetoothStatus) => void): Unsubscribe {
    return addListener(this.statusListeners, listener);
  }

  subscribeToReadings(listener: (reading: ProbeReading) => void): Unsubscribe {
    return addListener(this.readingListeners, listener);
  }

  subscribeToConnectionLoss(listener: (error: ProbeError) => void): Unsubscribe {
    return addListener(this.lossListeners, listener);
  }

  // Created on first use, because the constructor triggers the permission prompt on iOS.
  private getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange(state => this.handleStateChange(state));
    }
    return this.manager;
  }

  private handleStateChange(state: State): void {
    const status = STATUS_BY_STATE[state];
    if (status) {
      this.statusListeners.forEach(listener => listener(status));
    }
    // iOS sends no disconnect event when Bluetooth is switched off or resets.
    if (state !== State.PoweredOn) {
      this.connection?.handleLoss();
    }
  }
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
