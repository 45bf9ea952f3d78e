import {systemClock} from '../../../App/Services/Clock';
import {addSimulatedProbe} from '../../../dev/Probe/addSimulatedProbe';
import {ScriptedProbeClient, SIMULATED_PROBE} from '../../../dev/Probe/ScriptedProbeClient';

const REAL_PROBE = {...SIMULATED_PROBE, id: 'real', name: 'Real probe', isSimulated: false};

function createClients() {
  const realClient = new ScriptedProbeClient(systemClock);
  realClient.nearbyProbes = [{probe: REAL_PROBE, rssiDbm: -60}];
  return {realClient, ...addSimulatedProbe(realClient, systemClock)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lists the simulated probe beside the real ones', () => {
  const listener = jest.fn();

  createClients().probeClient.startScan(listener);

  expect(listener.mock.calls.flat()).toMatchObject([
    {probe: {name: 'Simulated probe'}},
    {probe: {name: 'Real probe'}},
  ]);
});

it('sends no simulated reading once a real probe is connected', async () => {
  const {probeClient} = createClients();
  const listener = jest.fn();
  probeClient.subscribeToReadings(listener);
  await probeClient.connect(SIMULATED_PROBE.id);

  await probeClient.connect(REAL_PROBE.id);
  jest.advanceTimersByTime(3000);

  expect(listener).not.toHaveBeenCalled();
});

it('is ready on a simulator without Bluetooth', async () => {
  const {probeClient, realClient} = createClients();
  realClient.setStatus('unsupported');

  expect(await probeClient.requestAccess()).toBe('ready');
});
