import {fromByteArray} from 'base64-js';
import {
  BleError,
  BleErrorCode,
  State,
  type BleErrorCodeMessageMapping,
  type Device,
} from 'react-native-ble-plx';

import {Emitter} from '../../../dev/Fakes/Emitter';
import type {FakePeripheral} from './FakePeripherals';

type Callback<Value> = (error: BleError | null, value: Value | null) => void;
type Monitor = {uuid: string; callback: Callback<{value: string}>; isRemoved: boolean};

export function createBleError(errorCode: BleErrorCode, androidErrorCode: number | null = null) {
  return new BleError(
    {errorCode, androidErrorCode, attErrorCode: null, iosErrorCode: null, reason: null},
    {} as BleErrorCodeMessageMapping,
  );
}

/** The part of `BleManager` that the app uses, with one peripheral in range. */
export class FakeBleManager {
  currentState = State.PoweredOn;
  isConnected = false;
  connectCount = 0;
  scanStartCount = 0;
  /** Each scan start or connect takes the first entry of its list, if any, and fails with it. */
  readonly scanErrors: BleError[] = [];
  readonly connectErrors: BleError[] = [];
  readonly writes: {uuid: string; value: string; hasResponse: boolean}[] = [];
  /** Removed monitors stay listed, because the library can still call them. */
  readonly monitors: Monitor[] = [];
  readonly disconnects = new Emitter<null>();
  scanCallback: Callback<Partial<Device>> | null = null;

  private readonly stateChanges = new Emitter<State>();

  constructor(public peripheral: FakePeripheral) {}

  setState(state: State) {
    this.currentState = state;
    this.stateChanges.emit(state);
  }

  /** Delivers to every monitor that was ever started, as late native events do. */
  notify(bytes: number[]) {
    const value = fromByteArray(Uint8Array.from(bytes));
    [...this.monitors].forEach(({callback}) => callback(null, {value}));
  }

  loseLink() {
    this.isConnected = false;
    const error = createBleError(BleErrorCode.DeviceDisconnected);
    [...this.monitors].forEach(({callback}) => callback(error, null));
    this.disconnects.emit(null);
  }

  async state() {
    return this.currentState;
  }

  onStateChange(listener: (state: State) => void) {
    return {remove: this.stateChanges.subscribe(listener)};
  }

  async startDeviceScan(_uuids: null, _options: object, callback: Callback<Partial<Device>>) {
    this.scanStartCount += 1;
    this.scanCallback = callback;
    await Promise.resolve();
    const error = this.scanErrors.shift() ?? null;
    this.scanCallback?.(error, error ? null : this.peripheral.advertisement);
  }

  async stopDeviceScan() {
    this.scanCallback = null;
  }

  async connectToDevice(id: string) {
    this.connectCount += 1;
    await Promise.resolve();
    const error = this.connectErrors.shift();
    if (error) {
      this.disconnects.emit(null);
      throw error;
    }
    this.isConnected = true;
    return {id, name: this.peripheral.advertisement.name, localName: null};
  }

  async cancelDeviceConnection() {
    this.throwIfDisconnected();
    await Promise.resolve();
    this.isConnected = false;
    this.disconnects.emit(null);
  }

  onDeviceDisconnected(_id: string, listener: (error: null) => void) {
    return {remove: this.disconnects.subscribe(listener)};
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    this.throwIfDisconnected();
  }

  async servicesForDevice() {
    this.throwIfDisconnected();
    return this.peripheral.characteristics.map(({serviceUuid}) => ({uuid: serviceUuid}));
  }

  async characteristicsForDevice(_id: string, serviceUuid: string) {
    return this.peripheral.characteristics.filter(other => other.serviceUuid === serviceUuid);
  }

  async readCharacteristicForDevice(_id: string, serviceUuid: string, uuid: string) {
    this.throwIfDisconnected();
    const bytes = this.peripheral.characteristics.find(
      other => other.serviceUuid === serviceUuid && other.uuid === uuid,
    )?.bytes;
    if (!bytes) {
      throw createBleError(BleErrorCode.CharacteristicNotFound);
    }
    return {value: fromByteArray(Uint8Array.from(bytes))};
  }

  async writeCharacteristicWithResponseForDevice(...[, , uuid, value]: string[]) {
    this.writes.push({uuid, value, hasResponse: true});
  }

  async writeCharacteristicWithoutResponseForDevice(...[, , uuid, value]: string[]) {
    this.writes.push({uuid, value, hasResponse: false});
  }

  monitorCharacteristicForDevice(
    _id: string,
    _serviceUuid: string,
    uuid: string,
    callback: Monitor['callback'],
  ) {
    const monitor = {uuid, callback, isRemoved: false};
    this.monitors.push(monitor);
    return {
      remove() {
        monitor.isRemoved = true;
        const error = createBleError(BleErrorCode.OperationCancelled);
        void Promise.resolve().then(() => callback(error, null));
      },
    };
  }

  private throwIfDisconnected() {
    if (!this.isConnected) {
      throw createBleError(BleErrorCode.DeviceNotConnected);
    }
  }
}
