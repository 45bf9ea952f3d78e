import {systemClock} from '../../App/Services/Clock';
import type {AppStore} from '../../App/Stores/CreateStore';
import type {FakePhone} from '../Fakes/FakePhone';
import {ScriptedProbeClient} from '../Probe/ScriptedProbeClient';

export function createProbeSimulation(_phone: FakePhone) {
  return {
    runClock: systemClock,
    probeClient: new ScriptedProbeClient(systemClock),
    followWizard(_store: AppStore): void {},
  };
}
