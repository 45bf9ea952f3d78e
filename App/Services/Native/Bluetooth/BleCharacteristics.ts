import {fromByteArray, toByteArray} from 'base64-js';
import type {BleManager} from 'react-native-ble-plx';

import {normalizeProbeText, type ProbeDetails} from '../../../Models/Probe';
import {
  decodeBatteryPct,
  decodeText,
  encodeInterval,
  getSigUuid,
  PROBE_PROFILES,
  type IntervalSetting,
  type ProbeProfile,
} from '../../../Models/ProbeProfiles';
import {ProbeError} from '../../ProbeClient';

const BATTERY_SERVICE_UUID = getSigUuid('180f');
const BATTERY_LEVEL_UUID = getSigUuid('2a19');
const DEVICE_INFORMATION_UUID = getSigUuid('180a');
const FIRMWARE_UUID = getSigUuid('2a26');
const SERIAL_UUID = getSigUuid('2a25');

export type TemperatureSource = ProbeProfile['temperatureSources'][number] & {
  profile: ProbeProfile;
};

/** The characteristics of one connected device whose services are discovered. */
export class BleCharacteristics {
  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
  ) {}

  /** The first characteristic of the profile table that the device can notify or indicate. */
  async findTemperatureSource(): Promise<TemperatureSource> {
    const services = await this.manager.servicesForDevice(this.deviceId);
    const profiles = PROBE_PROFILES.filter(({serviceUuid}) =>
      services.some(({uuid}) => uuid === serviceUuid),
    );
    for (const profile of profiles) {
      const characteristics = await this.manager.characteristicsForDevice(
        this.deviceId,
        profile.serviceUuid,
      );
      const monitorableUuids = characteristics
        .filter(({isNotifiable, isIndicatable}) => isNotifiable || isIndicatable)
        .map(({uuid}) => uuid);
      const source = profile.temperatureSources.find(({uuid}) => monitorableUuids.includes(uuid));
      if (source) {
        return {...source, profile};
      }
    }
    throw new ProbeError('incompatibleProbe');
  }

  async readInformation(): Promise<Pick<ProbeDetails, 'batteryPct' | 'firmware' | 'serial'>> {
    const [batteryLevel, firmware, serial] = await Promise.all([
      this.readOptional(BATTERY_SERVICE_UUID, BATTERY_LEVEL_UUID),
      this.readOptional(DEVICE_INFORMATION_UUID, FIRMWARE_UUID),
      this.readOptional(DEVICE_INFORMATION_UUID, SERIAL_UUID),
    ]);
    return {
      batteryPct: decodeBatteryPct(batteryLevel),
      firmware: normalizeProbeText(decodeText(firmware)),
      serial: normalizeProbeText(decodeText(serial)),
    };
  }

  async requestOneSecondInterval(serviceUuid: string, setting: IntervalSetting): Promise<void> {
    const payload = encodeInterval(setting, await this.readOptional(serviceUuid, setting.uuid));
    if (!payload) {
      return;
    }
    const method = setting.isWrittenWithResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    try {
      await this.manager[method](this.deviceId, serviceUuid, setting.uuid, fromByteArray(payload));
    } catch {
      // A fixed interval may still be short enough. If it is not, the live value turns stale.
    }
  }

  /** An absent or unreadable characteristic gives no bytes. */
  private async readOptional(serviceUuid: string, uuid: string): Promise<Uint8Array> {
    try {
      const {value} = await this.manager.readCharacteristicForDevice(
        this.deviceId,
        serviceUuid,
        uuid,
      );
      return toByteArray(value ?? '');
    } catch {
      return new Uint8Array();
    }
  }
}
