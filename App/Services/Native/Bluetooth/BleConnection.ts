import {toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import type {BleManager, Device, Subscription} from 'react-native-ble-plx';

import {decodeTemperature} from '../../../Models/ProbeProfiles';
import {ProbeError} from '../../ProbeClient';
import {BleCharacteristics, type TemperatureSource} from './BleCharacteristics';
import {isTransientGattError, toProbeError} from './BleErrors';

const CONNECT_TIMEOUT_MS = 10_000;
const SETUP_TIMEOUT_MS = 20_000;
const MAX_CONNECT_ATTEMPT_COUNT = 3;

type Listeners = {
  /** `tempC` is NaN for an error value. */
  onTemperature: (tempC: number) => void;
  onLoss: (error: ProbeError) => void;
};

/** One connection to one probe. Once closed, it calls no listener and never opens again. */
export class BleConnection {
  private phase: 'created' | 'opening' | 'open' | 'closed' = 'created';
  private readonly subscriptions: Subscription[] = [];
  /** Settles once the native connection is released. */
  cancellation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly listeners: Listeners,
  ) {}

  async open() {
    this.throwIfClosed();
    this.phase = 'opening';
    try {
      const device = await this.connectWithRetry();
      return {device, information: await this.setUpProbe()};
    } catch (error) {
      this.phase = 'closed';
      // Also after `close`, whose cancel can reach the native side before the connect does.
      this.releaseResources();
      await this.cancellation;
      throw toProbeError('connectFailed', error);
    }
  }

  close(): void {
    const holdsResources = this.phase === 'opening' || this.phase === 'open';
    this.phase = 'closed';
    if (holdsResources) {
      this.releaseResources();
    }
  }

  /** A lost link causes both a monitor error and a disconnect event; only the first is reported. */
  handleLoss(error?: unknown): void {
    const wasOpen = this.phase === 'open';
    this.close();
    if (wasOpen) {
      this.listeners.onLoss(toProbeError('connectionLost', error));
    }
  }

  private async connectWithRetry(): Promise<Device> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.manager.connectToDevice(this.deviceId, {timeout: CONNECT_TIMEOUT_MS});
      } catch (error) {
        this.throwIfClosed();
        if (!isTransientGattError(error) || attemptCount === MAX_CONNECT_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }

  private async setUpProbe() {
    this.throwIfClosed();
    // Not before the connect, because the event also fires after each failed attempt.
    this.subscriptions.push(
      this.manager.onDeviceDisconnected(this.deviceId, error => this.handleLoss(error)),
    );
    // iOS has no timeout for GATT requests. Closing makes a pending one reject.
    const timerId = setTimeout(() => this.close(), SETUP_TIMEOUT_MS);
    try {
      await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.deviceId);
      const characteristics = new BleCharacteristics(this.manager, this.deviceId);
      const source = await characteristics.findTemperatureSource();
      const information = await characteristics.readInformation();
      if (source.intervalSetting) {
        const {profile, intervalSetting} = source;
        await characteristics.requestOneSecondInterval(profile.serviceUuid, intervalSetting);
      }
      this.throwIfClosed();
      this.phase = 'open';
      this.monitorTemperature(source);
      return information;
    } finally {
      clearTimeout(timerId);
    }
  }

  private monitorTemperature({profile, uuid}: TemperatureSource): void {
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(
        this.deviceId,
        profile.serviceUuid,
        uuid,
        (error, characteristic) => {
          // A removed monitor can still deliver values, and then OperationCancelled.
          if (error) {
            this.handleLoss(error);
          } else if (this.phase === 'open') {
            const payload = toByteArray(characteristic?.value ?? '');
            this.listeners.onTemperature(decodeTemperature(profile.id, payload) ?? NaN);
          }
        },
      ),
    );
  }

  private releaseResources(): void {
    this.subscriptions.splice(0).forEach(subscription => subscription.remove());
    // It rejects when the device is already disconnected.
    this.cancellation = this.manager.cancelDeviceConnection(this.deviceId).catch(noop);
  }

  private throwIfClosed(): void {
    if (this.phase === 'closed') {
      throw new ProbeError('connectFailed');
    }
  }
}
