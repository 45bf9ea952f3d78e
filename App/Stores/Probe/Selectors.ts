import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../RootState';
import {selectLastProbe} from '../Settings/Selectors';

export const selectBluetoothStatus = (state: RootState) => state.probe.bluetoothStatus;
export const selectScanStatus = (state: RootState) => state.probe.scanStatus;
export const selectConnectFailure = (state: RootState) => state.probe.connectFailure;
export const selectConnectingProbe = (state: RootState) => state.probe.connectingProbe;
export const selectConnectedProbe = (state: RootState) => state.probe.connectedProbe;

/** Stays true while Bluetooth is off. Without permission the app does not try. */
export const selectIsReconnecting = ({probe}: RootState) =>
  probe.isReconnecting && [null, 'ready', 'poweredOff'].includes(probe.bluetoothStatus);

/** The latest valid reading, rounded as the run rules round it. */
export const selectLiveTempC = (state: RootState) => state.probe.liveTempC;
export const selectLiveTimestamp = (state: RootState) => state.probe.liveTimestamp;

/** No valid reading has arrived for more than 5 s. */
export const selectIsReadingStale = (state: RootState) => state.probe.isStale;
export const selectHasSensorError = (state: RootState) => state.probe.hasSensorError;

/** Null while the probe is disconnected, stale or reports a sensor error. */
export const selectCurrentTempC = (state: RootState) =>
  selectConnectedProbe(state) && !selectIsReadingStale(state) && !selectHasSensorError(state)
    ? selectLiveTempC(state)
    : null;

/** The probe that is connected, or that the app is connecting or reconnecting to. */
export const selectCurrentProbe = (state: RootState) =>
  selectConnectedProbe(state) ??
  selectConnectingProbe(state) ??
  (selectIsReconnecting(state) ? selectLastProbe(state) : null);

export const selectOtherProbes = createSelector(
  [(state: RootState) => state.probe.discoveredProbes, selectCurrentProbe],
  (probes, currentProbe) => probes.filter(({id}) => id !== currentProbe?.id),
);

export function selectConnectionStatus(state: RootState) {
  if (selectConnectedProbe(state)) {
    return selectIsReadingStale(state) ? 'stale' : 'connected';
  }
  if (selectConnectingProbe(state)) {
    return 'connecting';
  }
  return selectIsReconnecting(state) ? 'reconnecting' : 'disconnected';
}
