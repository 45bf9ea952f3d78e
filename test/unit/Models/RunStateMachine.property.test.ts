import fc from 'fast-check';

import type {RunEvent} from '../../../App/Models/RunStateMachine';
import {createReading, createTick, summarizeEvents} from '../../support/RunEvents';

const PARAMETERS = {seed: 551, numRuns: 300};

type Step = {gapMs: number; tempC: number; filler: 'none' | 'tick' | 'invalid'};

const goodStep = fc.record<Step>({
  gapMs: fc.integer({min: 900, max: 5000}),
  tempC: fc.double({min: 70.05, max: 120, noNaN: true}),
  filler: fc.constantFrom('none', 'tick', 'invalid'),
});

// 201 steps of at least 900 ms always reach past the window.
const goodSteps = fc.array(goodStep, {minLength: 201, maxLength: 201});

/** A start reading at 0 ms, then one reading per step, with its filler event halfway before it. */
function buildEvents(steps: Step[]): RunEvent[] {
  let timeMs = 0;
  const events = steps.flatMap(({gapMs, tempC, filler}) => {
    const fillerTimeMs = timeMs + gapMs / 2;
    const fillers = {
      none: [],
      tick: [createTick(fillerTimeMs)],
      invalid: [createReading(fillerTimeMs, NaN)],
    };
    timeMs += gapMs;
    return [...fillers[filler], createReading(timeMs, tempC)];
  });
  return [createReading(0, 70), ...events];
}

/** Changes one of the steps whose reading lies inside the window. */
function replaceWindowStep(steps: Step[], selector: number, fields: Partial<Step>): Step[] {
  let timeMs = 0;
  const windowStepCount = steps.filter(step => (timeMs += step.gapMs) <= 180_000).length;
  const replacedIndex = selector % windowStepCount;
  return steps.map((step, index) => (index === replacedIndex ? {...step, ...fields} : step));
}

it('passes every stream above 70.0 °C without a gap over 5 s', () => {
  fc.assert(
    fc.property(goodSteps, steps => summarizeEvents(buildEvents(steps)).result === 'passed'),
    PARAMETERS,
  );
});

it('never passes a stream with a window reading of 70.0 °C or less', () => {
  const coldTempC = fc.double({min: -20, max: 70.049, noNaN: true});
  fc.assert(
    fc.property(goodSteps, fc.nat(), coldTempC, (steps, selector, tempC) => {
      const events = buildEvents(replaceWindowStep(steps, selector, {tempC}));
      return summarizeEvents(events).failReason === 'belowThreshold';
    }),
    PARAMETERS,
  );
});

it('never passes a stream with a gap over 5 s', () => {
  const longGapMs = fc.integer({min: 5001, max: 400_000});
  fc.assert(
    fc.property(goodSteps, fc.nat(), longGapMs, (steps, selector, gapMs) => {
      const events = buildEvents(replaceWindowStep(steps, selector, {gapMs}));
      return summarizeEvents(events).failReason === 'signalLost';
    }),
    PARAMETERS,
  );
});

it('keeps the mean between the minimum and the maximum', () => {
  fc.assert(
    fc.property(goodSteps, steps => {
      const {minC, meanC, maxC} = summarizeEvents(buildEvents(steps));
      return minC <= meanC && meanC <= maxC;
    }),
    PARAMETERS,
  );
});
