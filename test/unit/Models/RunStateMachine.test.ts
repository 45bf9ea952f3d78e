import {
  applyRunEvent,
  createRunState,
  summarizeInterruptedRun,
} from '../../../App/Models/RunStateMachine';
import {
  createInstant,
  createReading,
  createReadings,
  createStop,
  createTick,
  summarizeEvents,
  WALL_START_MS,
} from '../../support/RunEvents';

const START = createReading(0, 70);
const RUNNING = {result: 'running', failReason: null};
const PASSED = {result: 'passed', failReason: null};
const BELOW_THRESHOLD = {result: 'failed', failReason: 'belowThreshold'};
const SIGNAL_LOST = {result: 'failed', failReason: 'signalLost'};
const TIMEOUT_HEATING = {result: 'failed', failReason: 'timeoutHeating'};
const ABORTED = {result: 'aborted', failReason: 'userStopped'};

describe('waiting', () => {
  it.each([70, 69.95, 120, 120.04])('starts logging at %d °C', tempC => {
    expect(summarizeEvents([createReading(3000, tempC)]).logStartAt).toBe(WALL_START_MS + 3000);
  });

  it.each([69.9, 69.949, 120.05, 327.67, -20.1, NaN, Infinity, -Infinity])(
    'keeps waiting at %d °C',
    tempC => {
      expect(summarizeEvents([createReading(3000, tempC)])).toMatchObject({
        ...RUNNING,
        logStartAt: null,
        readingTempsC: [],
      });
    },
  );

  it('keeps waiting through a long reading gap', () => {
    expect(summarizeEvents([createReading(1000, 40), createTick(600_000)])).toMatchObject(RUNNING);
  });

  it('starts logging 1 ms before the heating timeout', () => {
    expect(summarizeEvents([createReading(899_999, 70)]).logStartAt).not.toBeNull();
  });

  it.each([
    ['a tick', createTick(900_000)],
    ['a hot reading', createReading(900_000, 75)],
    ['a stop', createStop(900_000)],
    ['a tick after device sleep', createTick(1000, 899_000)],
  ])('fails with timeoutHeating on %s at 15 minutes', (_name, event) => {
    expect(summarizeEvents([event])).toMatchObject({
      ...TIMEOUT_HEATING,
      logEndAt: null,
      minC: null,
    });
  });

  it('aborts on stop', () => {
    expect(summarizeEvents([createStop(1000)])).toMatchObject(ABORTED);
  });
});

describe('the threshold', () => {
  it.each([70, 70.04, 69.5, -20])('fails with belowThreshold at %d °C', tempC => {
    expect(summarizeEvents([START, createReading(1000, tempC)])).toMatchObject(BELOW_THRESHOLD);
  });

  it.each([70.1, 70.05])('keeps logging at %d °C', tempC => {
    expect(summarizeEvents([START, createReading(1000, tempC)])).toMatchObject(RUNNING);
  });

  it('judges the reading at exactly 180000 ms', () => {
    const events = [START, ...createReadings(1, 179), createReading(180_000, 70)];
    expect(summarizeEvents(events)).toMatchObject(BELOW_THRESHOLD);
  });

  it('judges a second reading in the millisecond of the start reading', () => {
    expect(summarizeEvents([START, createReading(0, 69)])).toMatchObject(BELOW_THRESHOLD);
  });

  it('neither judges nor stores a reading after the window', () => {
    const summary = summarizeEvents([START, ...createReadings(1, 179), createReading(180_001, 20)]);
    expect(summary).toMatchObject({...PASSED, minC: 72});
    expect(summary.readingTimesMs.at(-1)).toBe(179_000);
  });
});

describe('reading gaps', () => {
  it('allows a gap of exactly 5000 ms', () => {
    expect(summarizeEvents([START, createTick(5000), createReading(5000, 72)])).toMatchObject(
      RUNNING,
    );
  });

  it.each([
    ['a tick', createTick(5001)],
    ['a hot reading', createReading(5001, 72)],
    ['a cold reading', createReading(5001, 60)],
    ['a stop', createStop(5001)],
  ])('fails with signalLost on %s after 5001 ms', (_name, event) => {
    expect(summarizeEvents([START, event])).toMatchObject({...SIGNAL_LOST, readingTimesMs: [0]});
  });

  it.each([NaN, 121, -21])('does not close a gap with the invalid value %d', tempC => {
    const events = [START, createReading(3000, tempC), createReading(6000, 72)];
    expect(summarizeEvents(events)).toMatchObject(SIGNAL_LOST);
  });

  it('fails when 60 readings arrive at once after 60 s of silence', () => {
    const burst = Array.from({length: 60}, () => createReading(150_000, 72));
    const events = [START, ...createReadings(1, 90), ...burst, ...createReadings(151, 180)];
    expect(summarizeEvents(events)).toMatchObject(SIGNAL_LOST);
  });

  it('fails when the wall clock advances 120 s and the monotonic clock 1 s', () => {
    expect(summarizeEvents([START, createReading(1000, 72, 119_000)])).toMatchObject(SIGNAL_LOST);
  });

  it('fails on a monotonic gap although the wall clock was set back', () => {
    expect(summarizeEvents([START, createReading(6000, 72, -5000)])).toMatchObject(SIGNAL_LOST);
  });

  it('fails when the probe falls silent at 176 s', () => {
    const events = [START, ...createReadings(1, 176), createTick(180_000), createTick(181_001)];
    expect(summarizeEvents(events)).toMatchObject(SIGNAL_LOST);
  });

  it('fails when the gap spans the end of the window', () => {
    const events = [START, ...createReadings(1, 179), createReading(184_001, 72)];
    expect(summarizeEvents(events)).toMatchObject(SIGNAL_LOST);
  });
});

describe('passing', () => {
  it('passes on a reading at 180000 ms, without any tick', () => {
    expect(summarizeEvents([START, ...createReadings(1, 180)])).toMatchObject(PASSED);
  });

  it('does not pass on a reading at 179999 ms', () => {
    const events = [START, ...createReadings(1, 179), createReading(179_999, 72)];
    expect(summarizeEvents(events)).toMatchObject(RUNNING);
  });

  it.each([
    ['a tick', createTick(181_000)],
    ['an invalid reading', createReading(181_000, NaN)],
  ])('does not pass on %s after 180 s', (_name, event) => {
    expect(summarizeEvents([START, ...createReadings(1, 179), event])).toMatchObject(RUNNING);
  });

  it('does not pass on the count of readings', () => {
    const readings = Array.from({length: 500}, (_, index) => createReading(100 + index * 100, 72));
    expect(summarizeEvents([START, ...readings])).toMatchObject(RUNNING);
  });

  it('does not pass on a wall clock that runs fast', () => {
    const readings = Array.from({length: 60}, (_, index) =>
      createReading((index + 1) * 1000, 72, (index + 1) * 3000),
    );
    expect(summarizeEvents([START, ...readings])).toMatchObject(RUNNING);
  });

  it('aborts on stop while logging', () => {
    const events = [START, ...createReadings(1, 179), createStop(181_000)];
    expect(summarizeEvents(events)).toMatchObject(ABORTED);
  });

  it('ignores events once finished', () => {
    const finished = applyRunEvent(createRunState(createInstant(0)), createStop(1));
    expect(applyRunEvent(finished, createReading(2, 75))).toBe(finished);
  });
});

describe('the summary', () => {
  it('stores the start reading but leaves it out of the statistics', () => {
    expect(
      summarizeEvents([START, createReading(1000, 72), createReading(2000, 73)]),
    ).toMatchObject({
      readingTimesMs: [0, 1000, 2000],
      readingTempsC: [70, 72, 73],
      minC: 72,
      maxC: 73,
      meanC: 72.5,
    });
  });

  it('counts the failing reading in the statistics', () => {
    const events = [START, createReading(1000, 72.5), createReading(2000, 69.5)];
    expect(summarizeEvents(events)).toMatchObject({minC: 69.5, maxC: 72.5, meanC: 71});
  });

  it('has no statistics without a reading in the window', () => {
    expect(summarizeEvents([START, createTick(6000)])).toMatchObject({
      minC: null,
      maxC: null,
      meanC: null,
    });
  });

  it('gives the exact value as the mean of equal readings', () => {
    expect(summarizeEvents([START, ...createReadings(1, 180, 70.1)]).meanC).toBe(70.1);
  });

  it('stores whole milliseconds for a fractional clock', () => {
    const summary = summarizeEvents([createReading(0.4, 70), createReading(1000.7, 72)]);
    expect(summary).toMatchObject({logStartAt: WALL_START_MS, readingTimesMs: [0, 1000]});
  });

  it('ends a passed log 180 s after its start', () => {
    const events = [START, ...createReadings(1, 179), createReading(182_500, 72)];
    expect(summarizeEvents(events).logEndAt).toBe(WALL_START_MS + 180_000);
  });

  it('ends a log with lost signal at its last reading', () => {
    const events = [START, ...createReadings(1, 42), createTick(60_000)];
    expect(summarizeEvents(events).logEndAt).toBe(WALL_START_MS + 42_000);
  });
});

describe('summarizeInterruptedRun', () => {
  it('fails a logging run with signalLost', () => {
    const running = summarizeEvents([START, ...createReadings(1, 179)]);
    expect(summarizeInterruptedRun(running)).toMatchObject({...SIGNAL_LOST, minC: 72});
  });

  it('aborts a waiting run', () => {
    expect(summarizeInterruptedRun(summarizeEvents([])).result).toBe('aborted');
  });
});
