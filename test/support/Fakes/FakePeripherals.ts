import type {Device} from 'react-native-ble-plx';

import {getSigUuid} from '../../../App/Models/ProbeProfiles';

export type FakeCharacteristic = {
  serviceUuid: string;
  uuid: string;
  isNotifiable?: boolean;
  isIndicatable?: boolean;
  bytes?: number[];
};

export type FakePeripheral = {
  advertisement: Partial<Device>;
  characteristics: FakeCharacteristic[];
};

export const PERIPHERAL_ID = 'C4:7C:8D:6A:12:F0';
export const ETI_SETTINGS_UUID = '45544942-4c55-4554-4845-524db87ad709';

const ETI_SERVICE_UUID = '45544942-4c55-4554-4845-524db87ad700';
const ETI_READING_UUID = '45544942-4c55-4554-4845-524db87ad701';

const ADVERTISEMENT = {
  id: PERIPHERAL_ID,
  name: 'Pipe probe',
  localName: null,
  rssi: -60,
  serviceUUIDs: null,
  manufacturerData: null,
};

export function createSigCharacteristic(
  shortServiceUuid: string,
  shortUuid: string,
  properties: Partial<FakeCharacteristic>,
): FakeCharacteristic {
  return {serviceUuid: getSigUuid(shortServiceUuid), uuid: getSigUuid(shortUuid), ...properties};
}

export function createSigPeripheral(...characteristics: FakeCharacteristic[]): FakePeripheral {
  const serviceUUIDs = characteristics.map(({serviceUuid}) => serviceUuid);
  return {advertisement: {...ADVERTISEMENT, serviceUUIDs}, characteristics};
}

export function createHealthThermometer(): FakePeripheral {
  return createSigPeripheral(
    createSigCharacteristic('1809', '2a1c', {isIndicatable: true}),
    createSigCharacteristic('1809', '2a1e', {isNotifiable: true}),
    createSigCharacteristic('180f', '2a19', {bytes: [64]}),
    createSigCharacteristic('180a', '2a26', {bytes: [...Buffer.from('2.1.0\0\0')]}),
    createSigCharacteristic('180a', '2a25', {bytes: [...Buffer.from('Prüf-17')]}),
  );
}

export function createEtiProbe(settingsBytes: number[]): FakePeripheral {
  return {
    advertisement: {...ADVERTISEMENT, manufacturerData: Buffer.from([0x76, 3]).toString('base64')},
    characteristics: [
      {serviceUuid: ETI_SERVICE_UUID, uuid: ETI_READING_UUID, isNotifiable: true},
      {serviceUuid: ETI_SERVICE_UUID, uuid: ETI_SETTINGS_UUID, bytes: settingsBytes},
    ],
  };
}

/** A Health Thermometer payload with one decimal. */
export function encodeThermometerPayload(temperature: number, flags = 0): number[] {
  const payload = Buffer.from([flags, 0, 0, 0, 0xff]);
  payload.writeIntLE(Math.round(temperature * 10), 1, 3);
  return [...payload];
}
