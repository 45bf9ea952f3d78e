import {applyAutoRetryEvent, createAutoRetryState} from '../../../App/Models/AutoRetry';
import type {RunEvent} from '../../../App/Models/RunStateMachine';
import {
  createInstant,
  createReading,
  createReadings,
  createStop,
  createTick,
  summarizeEvents,
} from '../../support/RunEvents';

function createStateAfterFailure(failureTimeMs: number, tempC: number) {
  const run = summarizeEvents([
    ...createReadings(0, Math.ceil(failureTimeMs / 1000) - 1, 70.1),
    createReading(failureTimeMs, tempC),
  ]);
  return createAutoRetryState(run, createInstant(failureTimeMs));
}

/** The retry is armed at 1000 ms. */
function getStatusAfter(events: RunEvent[]) {
  return events.reduce(applyAutoRetryEvent, createStateAfterFailure(1000, 70)).status;
}

it.each([
  [1000, 70, 'armed'],
  [15_000, 69.7, 'armed'],
  [15_001, 70, 'off'],
  [1000, 69.6, 'off'],
])('after a failure at %d ms with %d °C is %s', (timeMs, tempC, expectedStatus) => {
  expect(createStateAfterFailure(timeMs, tempC).status).toBe(expectedStatus);
});

it('is off after an early signal loss', () => {
  const run = summarizeEvents([createReading(0, 70), createTick(6000)]);
  expect(createAutoRetryState(run, createInstant(6000)).status).toBe('off');
});

it.each([
  ['a reading of 70.3 °C', [createReading(2000, 70.3)], 'triggered'],
  ['a reading of 70.2 °C', [createReading(2000, 70.2)], 'armed'],
  ['a reading of 69.0 °C', [createReading(2000, 69)], 'armed'],
  ['a reading of 68.9 °C', [createReading(2000, 68.9)], 'off'],
  ['an invalid reading', [createReading(2000, 150)], 'armed'],
  ['a hot reading after 5000 ms', [createReading(6000, 72)], 'triggered'],
  ['a hot reading after 5001 ms', [createReading(6001, 72)], 'off'],
  ['a hot reading after device sleep', [createReading(2000, 72, 30_000)], 'off'],
  ['a stop', [createStop(2000)], 'off'],
  ['a cold and then a hot reading', [createReading(2000, 40), createReading(3000, 72)], 'off'],
  ['a hot reading at 59 s', [...createReadings(2, 59, 70), createReading(60_000, 72)], 'triggered'],
  ['a hot reading at 60 s', [...createReadings(2, 60, 70), createReading(61_000, 72)], 'off'],
])('handles %s', (_name, events, expectedStatus) => {
  expect(getStatusAfter(events)).toBe(expectedStatus);
});
