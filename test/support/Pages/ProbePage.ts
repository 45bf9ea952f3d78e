import {act} from '@testing-library/react-native';

import {SIMULATED_PROBE} from '../../../dev/Probe/ScriptedProbeClient';
import {advanceTime, press} from '../Interactions';
import type {TestApp} from '../TestApp';

export async function pressProbe(name = SIMULATED_PROBE.name) {
  await press(new RegExp(`^${name},`));
}

/** Connects the simulated probe on the Device screen, then returns to the previous screen. */
export async function connectProbe(app: TestApp) {
  await app.navigateTo('Device');
  await pressProbe();
  act(() => app.navigationRef.goBack());
  await advanceTime(0);
}

/** Advances the time by 1 s before each reading. The screen renders once, after the last one. */
export async function streamReadings(app: TestApp, tempsC: number[]) {
  await act(async () => {
    for (const tempC of tempsC) {
      await jest.advanceTimersByTimeAsync(1000);
      app.services.probeClient.emitReading(tempC);
    }
  });
  await advanceTime(0);
}
