import type {ProbeReading} from '../../../App/Models/Probe';
import {applyRunEvent, createRunState, summarizeRun} from '../../../App/Models/RunStateMachine';
import type {RootState} from '../../../App/Stores/RootState';
import type {WizardStep} from '../../../App/Stores/Wizard/InitialState';
import {selectWizardStep} from '../../../App/Stores/Wizard/Selectors';
import {Emitter} from '../../../dev/Fakes/Emitter';
import {FakePhone} from '../../../dev/Fakes/FakePhone';
import {createProbeSimulation} from '../../../dev/preview/ProbeSimulation';
import {SIMULATED_PROBE} from '../../../dev/Probe/ScriptedProbeClient';

jest.mock('../../../App/Stores/Wizard/Selectors');

async function startSimulation() {
  const phone = new FakePhone();
  const simulation = createProbeSimulation(phone);
  const storeChanges = new Emitter<void>();
  simulation.followWizard({
    getState: () => ({}) as RootState,
    subscribe: listener => storeChanges.subscribe(listener),
  });
  const readings: ProbeReading[] = [];
  simulation.probeClient.subscribeToReadings(reading => readings.push(reading));
  await simulation.probeClient.connect(SIMULATED_PROBE.id);

  function enterStep(step: WizardStep) {
    jest.mocked(selectWizardStep).mockReturnValue(step);
    storeChanges.emit();
  }

  return {...simulation, phone, readings, enterStep};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['warmUp', {result: 'passed'}],
  ['pass', {result: 'passed', minC: 72, maxC: 72}],
  ['belowThreshold', {failReason: 'belowThreshold', minC: 69.5}],
  ['silence', {failReason: 'signalLost'}],
  ['slowCrossing', {failReason: 'belowThreshold', minC: 70}],
  ['heatingTimeout', {failReason: 'timeoutHeating'}],
  ['disconnect', {failReason: 'signalLost'}],
  ['sensorError', {failReason: 'signalLost'}],
] as const)('the script %s ends a run with %j', async (scriptId, expectedSummary) => {
  const {runClock, readings, setScript, enterStep} = await startSimulation();
  const initialState = createRunState(runClock.getInstant());
  setScript(scriptId);
  enterStep('waiting');

  runClock.advance(16 * 60_000);

  const state = readings.reduce(
    (runState, reading) => applyRunEvent(runState, {type: 'reading', ...reading}),
    initialState,
  );
  const finalState = applyRunEvent(state, {type: 'tick', timestamp: runClock.getInstant()});
  expect(summarizeRun(finalState)).toMatchObject(expectedSummary);
});

it.each([
  [['result', 'waiting'], 72],
  [['result', 'checklist', 'waiting'], 60],
] as const)('after the steps %j the next reading is %d °C', async (steps, expectedC) => {
  const {runClock, readings, setScript, enterStep} = await startSimulation();
  setScript('pass');
  enterStep('waiting');
  runClock.advance(10_000);

  steps.forEach(enterStep);
  runClock.advance(1000);

  expect(readings.at(-1)?.tempC).toBe(expectedC);
});

it.each([0.5, 1, 7, 60])('keeps readings 1000 ms apart at speed %d', async factor => {
  const {readings, setSpeed} = await startSimulation();
  setSpeed(factor);

  jest.advanceTimersByTime(10_000);

  expect(readings.map(({timestamp}) => timestamp.monotonicMs)).toEqual(
    Array.from({length: 10 * factor}, (_value, index) => (index + 1) * 1000),
  );
});

it('sends nothing while the app is in the background', async () => {
  const {runClock, readings, phone} = await startSimulation();
  phone.setForeground(false);

  runClock.advance(10_000);

  expect(readings).toEqual([]);
});
