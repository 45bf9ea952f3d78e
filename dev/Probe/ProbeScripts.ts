/** A temperature in °C, or what the probe does in that second instead of sending one. */
export type ScriptStep = number | 'silence' | 'outOfRange';

export type ProbeScript = {
  label: string;
  expectedResult: string;
  /** `second` counts from 0, at the first reading after the wizard enters Waiting. */
  getStep(second: number): ScriptStep;
};

export type ProbeScriptId = keyof typeof PROBE_SCRIPTS;

const BASELINE_WARM_UP_C = [60, 65, 70];
const BASELINE_PLATEAU_C = 72;
/** The second at which a run on the baseline readings has logged for 90 s. */
const FAULT_SECOND = BASELINE_WARM_UP_C.length - 1 + 90;
const SILENCE_DURATION_S = 6;
const OUT_OF_RANGE_DURATION_S = 20;

const ROOM_C = 21.4;
const STORAGE_C = 73;
const LUKEWARM_STORAGE_C = 64;
const COLD_FLUSH_DURATION_S = 3;
const WARM_UP_TIME_CONSTANT_S = 5;

export const PROBE_SCRIPTS = {
  warmUp: {
    label: 'Realistic warm-up',
    expectedResult: 'Reaches 70 °C after about 20 s and passes.',
    getStep: second => getWarmUpTempC(second, STORAGE_C),
  },
  pass: {
    label: '60, 65, 70.0, then 72',
    expectedResult: 'Starts at the third reading and passes with 72.0 °C throughout.',
    getStep: getBaselineTempC,
  },
  belowThreshold: {
    label: '69.5 °C at 90 s',
    expectedResult: 'Fails after 1:30, below the threshold.',
    getStep: second => (second === FAULT_SECOND ? 69.5 : getBaselineTempC(second)),
  },
  silence: {
    label: '6 s of silence at 90 s',
    expectedResult: 'Fails halfway with a lost signal.',
    getStep: second =>
      isInFault(second, SILENCE_DURATION_S) ? 'silence' : getBaselineTempC(second),
  },
  slowCrossing: {
    label: 'Slow crossing of 70.0',
    expectedResult: 'Reads 70.0 twice and fails; the automatic retry then passes.',
    // 0.1 °C every other second.
    getStep: second => Math.min(695 + Math.floor(second / 2), 725) / 10,
  },
  heatingTimeout: {
    label: 'Heating timeout',
    expectedResult: 'Stays near 64 °C and fails after 15 minutes.',
    getStep: second => getWarmUpTempC(second, LUKEWARM_STORAGE_C),
  },
  disconnect: {
    label: 'Disconnect at 90 s',
    expectedResult: 'Fails with a lost signal; the probe is back in range after 20 s.',
    getStep: second =>
      isInFault(second, OUT_OF_RANGE_DURATION_S) ? 'outOfRange' : getBaselineTempC(second),
  },
  sensorError: {
    label: 'Sensor unplugged at 90 s',
    expectedResult: 'Sends its error value from then on; fails with a lost signal.',
    getStep: second => (second >= FAULT_SECOND ? NaN : getBaselineTempC(second)),
  },
} satisfies Record<string, ProbeScript>;

export function getRoomTempC(second: number): number {
  return ROOM_C + 0.1 * Math.sin(second / 7);
}

function getBaselineTempC(second: number): number {
  return BASELINE_WARM_UP_C[second] ?? BASELINE_PLATEAU_C;
}

function isInFault(second: number, durationS: number): boolean {
  return second >= FAULT_SECOND && second < FAULT_SECOND + durationS;
}

/** Standing water runs off, then the pipe warms exponentially, with the storage's slow ripple. */
function getWarmUpTempC(second: number, storageC: number): number {
  const warmingS = Math.max(0, second - COLD_FLUSH_DURATION_S);
  const warmedFraction = 1 - Math.exp(-warmingS / WARM_UP_TIME_CONSTANT_S);
  const rippleC = 0.3 * Math.sin(second / 19) + 0.06 * Math.sin(second * 1.3);
  return ROOM_C + (storageC + rippleC - ROOM_C) * warmedFraction;
}
