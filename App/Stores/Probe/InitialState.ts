import type {ProbeDetails} from '../../Models/Probe';

export type ProbeState = {
  connectedProbe: ProbeDetails | null;
  isReconnecting: boolean;
  liveTempC: number | null;
  isStale: boolean;
};

export const INITIAL_PROBE_STATE: ProbeState = {
  connectedProbe: null,
  isReconnecting: false,
  liveTempC: null,
  isStale: false,
};
