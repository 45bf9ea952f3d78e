import type {FakePhone} from '../Fakes/FakePhone';
import type {ProbeScriptId} from '../Probe/ProbeScripts';
import {ScriptedProbeClient} from '../Probe/ScriptedProbeClient';
import {READING_INTERVAL_MS, ScriptPlayer, type ObservableStore} from '../Probe/ScriptPlayer';
import {VirtualClock} from '../Probe/VirtualClock';

const STEP_INTERVAL_MS = 50;

/** A simulated probe and the run clock that it stamps its readings with. */
export function createProbeSimulation(phone: FakePhone) {
  const runClock = new VirtualClock(Date.now());
  const probeClient = new ScriptedProbeClient(runClock);
  const player = new ScriptPlayer(probeClient);
  let speedFactor = 1;

  runClock.subscribeToTicks(READING_INTERVAL_MS, () => {
    if (phone.isForeground) {
      player.playNextSecond();
    }
  });
  // Each step has the same length, so a browser that stalls slows the clock and opens no gap.
  setInterval(() => runClock.advance(Math.round(STEP_INTERVAL_MS * speedFactor)), STEP_INTERVAL_MS);

  return {
    runClock,
    probeClient,
    followWizard: (store: ObservableStore) => player.followWizard(store),
    /** Null silences the probe. */
    setScript: (scriptId: ProbeScriptId | null) => player.setScript(scriptId),
    /** At 0, only `runClock.advance` moves the clock. */
    setSpeed(factor: number): void {
      if (!Number.isFinite(factor) || factor < 0) {
        throw new RangeError(`factor must be a finite number of at least 0, got ${factor}`);
      }
      speedFactor = factor;
    },
  };
}
