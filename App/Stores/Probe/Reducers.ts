import {createReducer} from '@reduxjs/toolkit';

import {mergeDiscoveredProbe} from '../../Models/Probe';
import {normalizeTemperature} from '../../Models/Temperature';
import {SessionActions} from '../Session/Actions';
import {ProbeActions} from './Actions';
import {DISCONNECTED_STATE, INITIAL_PROBE_STATE} from './InitialState';

export const probeReducer = createReducer(INITIAL_PROBE_STATE, builder => {
  builder
    .addCase(ProbeActions.bluetoothStatusRead, (state, {payload}) => {
      state.bluetoothStatus = payload;
    })
    .addCase(ProbeActions.startScan, state => {
      state.scanStatus = 'scanning';
      state.discoveredProbes = [];
      state.connectFailure = null;
    })
    .addCase(ProbeActions.scanStatusChanged, (state, {payload}) => {
      state.scanStatus = payload;
    })
    .addCase(ProbeActions.probeDiscovered, (state, {payload}) => {
      state.discoveredProbes = mergeDiscoveredProbe(state.discoveredProbes, payload);
    })
    .addCase(ProbeActions.connect, (state, {payload}) => ({
      ...state,
      ...DISCONNECTED_STATE,
      connectingProbe: payload,
      connectFailure: null,
    }))
    .addCase(ProbeActions.disconnect, state => ({...state, ...DISCONNECTED_STATE}))
    .addCase(ProbeActions.connected, (state, {payload: {probe, timestamp}}) => ({
      ...state,
      ...DISCONNECTED_STATE,
      connectedProbe: probe,
      liveTimestamp: timestamp,
      connectFailure: state.connectFailure?.probeId === probe.id ? null : state.connectFailure,
    }))
    .addCase(ProbeActions.connectFailed, (state, {payload}) => {
      state.connectingProbe = null;
      state.connectFailure = payload;
    })
    .addCase(ProbeActions.reconnectStarted, state => ({
      ...state,
      ...DISCONNECTED_STATE,
      isReconnecting: true,
    }))
    .addCase(ProbeActions.readingReceived, (state, {payload}) => {
      const tempC = normalizeTemperature(payload.tempC);
      state.hasSensorError = tempC === null;
      if (tempC !== null) {
        state.liveTempC = tempC;
        state.liveTimestamp = payload.timestamp;
        state.isStale = false;
      }
    })
    .addCase(ProbeActions.readingBecameStale, state => {
      state.isStale = true;
    })
    .addCase(SessionActions.ended, () => INITIAL_PROBE_STATE);
});
