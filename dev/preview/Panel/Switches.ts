import type {BluetoothStatus} from '../../../App/Models/Probe';
import {NEARBY_PROBES} from '../../Probe/ScriptedProbeClient';
import type {Preview} from '../createPreview';

export type Switch = {name: string; label: string; apply(preview: Preview, isOn: boolean): void};

export const BLUETOOTH_OPTIONS: [BluetoothStatus, string][] = [
  ['ready', 'On'],
  ['poweredOff', 'Bluetooth off'],
  ['permissionDenied', 'Permission denied'],
  ['permissionBlocked', 'Blocked'],
];

export const PROBE_SWITCHES: Switch[] = [
  {
    name: 'probeOff',
    label: 'Probe switched off',
    apply({probeSimulation: {probeClient}}, isOn) {
      probeClient.nearbyProbes = isOn ? [] : NEARBY_PROBES;
      probeClient.dropConnection();
    },
  },
  {
    name: 'batteryLow',
    label: 'Battery low',
    apply({probeSimulation: {probeClient}}, isOn) {
      probeClient.isBatteryLow = isOn;
      // The app reads the battery level when it connects.
      probeClient.dropConnection();
    },
  },
];

export const PHONE_SWITCHES: Switch[] = [
  {
    name: 'background',
    label: 'App in background',
    apply: ({phone}, isOn) => phone.setForeground(!isOn),
  },
  {name: 'offline', label: 'Offline', apply: ({phone}, isOn) => phone.setOnline(!isOn)},
  {
    name: 'cameraDenied',
    label: 'Camera permission denied',
    apply({photoSource}, isOn) {
      photoSource.cameraPermission = isOn ? 'blocked' : 'granted';
    },
  },
  {
    name: 'storageFull',
    label: 'Storage full',
    apply({sqlDriver}, isOn) {
      sqlDriver.isStorageFull = isOn;
    },
  },
  {
    name: 'locationOff',
    label: 'Location off (Android 11)',
    apply({probeSimulation: {probeClient}}, isOn) {
      probeClient.isLocationOff = isOn;
    },
  },
];
