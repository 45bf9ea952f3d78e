import type {RunHeader, RunResult} from '../../../App/Models/Records';
import {estimateRemainingMs, roundEstimate} from '../../../App/Models/TimeEstimate';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const MINUTE_MS = 60_000;
const SAMPLE_RUN = buildSampleProject({statuses: ['passed']}).runs[0]!;

/** A run that takes 4 minutes. */
function buildRun(startMinute: number, result: RunResult = 'passed'): RunHeader {
  const startedWaitAt = startMinute * MINUTE_MS;
  return {...SAMPLE_RUN, result, startedWaitAt, logEndAt: startedWaitAt + 4 * MINUTE_MS};
}

it.each([
  {name: 'the duration of a single run', runs: [buildRun(0)], expectedMinutes: 40},
  {name: 'the time between runs', runs: [buildRun(6), buildRun(0)], expectedMinutes: 50},
  {name: 'failed attempts', runs: [buildRun(0, 'failed'), buildRun(4)], expectedMinutes: 80},
  {name: 'no break', runs: [buildRun(0), buildRun(900)], expectedMinutes: 40},
])('counts $name for 10 open taps', ({runs, expectedMinutes}) => {
  expect(estimateRemainingMs(runs, 10)).toBe(expectedMinutes * MINUTE_MS);
});

it('gives no estimate before a run has passed', () => {
  expect(estimateRemainingMs([buildRun(0, 'failed')], 10)).toBeNull();
});

it('gives no estimate without open taps', () => {
  expect(estimateRemainingMs([buildRun(0)], 0)).toBeNull();
});

it.each([
  [1, 5, 'minutes'],
  [85, 85, 'minutes'],
  [86, 2, 'hours'],
  [370, 6, 'hours'],
])('rounds %d minutes to %d %s', (minutes, value, unit) => {
  expect(roundEstimate(minutes * MINUTE_MS)).toEqual({value, unit});
});
