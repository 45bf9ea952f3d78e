import {toByteArray} from 'base64-js';
import noop from 'lodash/noop';
import {ScanMode, type BleManager, type Device} from 'react-native-ble-plx';

import {normalizeProbeText} from '../../../Models/Probe';
import {isProbeAdvertisement} from '../../../Models/ProbeProfiles';
import type {ScanEvent} from '../../ProbeClient';
import type {Unsubscribe} from '../../Unsubscribe';
import {toScanError} from './BleErrors';

const SCAN_OPTIONS = {scanMode: ScanMode.LowLatency, allowDuplicates: true};
const ID_SUFFIX_LENGTH = 6;

export class BleScanner {
  private stopCurrentScan: Unsubscribe = noop;
  // Not every advertisement carries the name, and a connected device may report another one.
  private readonly namesById = new Map<string, string>();

  startScan(manager: BleManager, listener: (event: ScanEvent) => void): Unsubscribe {
    this.stopCurrentScan();
    let isActive = true;

    const stopScan = () => {
      if (isActive) {
        isActive = false;
        // It rejects only when no scan can be running.
        manager.stopDeviceScan().catch(noop);
      }
    };
    const failScan = (error: unknown) => {
      if (isActive) {
        stopScan();
        listener({error: toScanError(error)});
      }
    };

    // No service filter, because ETI probes advertise no service UUID.
    manager
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) {
          failScan(error);
        } else if (isActive && device && isProbe(device)) {
          const name = this.resolveName(device);
          listener({probe: {id: device.id, name, rssiDbm: getRssiDbm(device)}});
        }
      })
      .catch(failScan);

    this.stopCurrentScan = stopScan;
    return stopScan;
  }

  /** The first name that the device gave, or the end of its id while it has given none. */
  resolveName({id, localName, name}: Device): string {
    const knownName = this.namesById.get(id) || normalizeProbeText(localName ?? name ?? '');
    this.namesById.set(id, knownName);
    return knownName || id.replace(/\W/g, '').slice(-ID_SUFFIX_LENGTH);
  }
}

function isProbe({serviceUUIDs, manufacturerData}: Device): boolean {
  return isProbeAdvertisement({
    serviceUuids: serviceUUIDs ?? [],
    manufacturerData: toByteArray(manufacturerData ?? ''),
  });
}

// iOS reports 127 when it has no RSSI.
function getRssiDbm({rssi}: Device): number | null {
  return rssi !== null && rssi < 0 ? rssi : null;
}
