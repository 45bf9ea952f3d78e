import type {Run} from '../../App/Models/Records';
import {applyRunEvent, createRunState, summarizeRun} from '../../App/Models/RunStateMachine';

const HEATING_DURATION_MS = 45_000;
const FAILURE_SECOND = 90;

type SampleRunOptions = Pick<Run, 'id' | 'tapId' | 'attemptNo' | 'isSimulated'> & {
  result: 'passed' | 'failed';
  startedWaitAt: number;
};

/** Feeds a plausible curve to the real state machine, so the statistics match the readings. */
export function buildSampleRun({result, startedWaitAt, ...identity}: SampleRunOptions): Run {
  const toInstant = (elapsedMs: number) => ({
    monotonicMs: elapsedMs,
    wallMs: startedWaitAt + elapsedMs,
  });
  const plateauC = 72.6 + 0.7 * Math.sin(startedWaitAt);
  let state = createRunState(toInstant(0));
  for (let second = 0; state.phase !== 'finished'; second += 1) {
    const riseC = (plateauC - 70.1) * (1 - Math.exp(-second / 9)) + 0.2 * Math.sin(second / 14);
    const dropC = result === 'failed' ? Math.max(0, second - FAILURE_SECOND + 8) ** 2 * 0.05 : 0;
    state = applyRunEvent(state, {
      type: 'reading',
      timestamp: toInstant(HEATING_DURATION_MS + second * 1000),
      tempC: 70.1 + riseC - dropC,
    });
  }
  return {
    ...identity,
    ...summarizeRun(state),
    checklistDone: true,
    deviceId: 'sample-24061187',
    probeName: 'Probe 24061187',
    probeFirmware: '1.4.2',
    probeSerial: '24061187',
    phoneName: 'Sample phone',
    technicianName: '',
    utcOffsetMinutes: 60,
    sortTimestamp: startedWaitAt,
  };
}
