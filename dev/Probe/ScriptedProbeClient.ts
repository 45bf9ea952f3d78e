import type {ProbeDetails, ProbeReading} from '../../App/Models/Probe';
import type {Clock} from '../../App/Services/Clock';
import type {ProbeClient} from '../../App/Services/ProbeClient';
import type {Unsubscribe} from '../../App/Services/Unsubscribe';
import {Emitter} from '../Fakes/Emitter';

export const SIMULATED_PROBE: ProbeDetails = {
  id: 'simulated-24061187',
  name: 'Probe 24061187',
  firmware: '1.4.2',
  serial: '24061187',
  batteryPct: 82,
  isSimulated: true,
};

export class ScriptedProbeClient implements ProbeClient {
  private readonly readings = new Emitter<ProbeReading>();

  constructor(private readonly clock: Clock) {}

  async connect(): Promise<ProbeDetails> {
    return SIMULATED_PROBE;
  }

  subscribeToReadings(listener: (reading: ProbeReading) => void): Unsubscribe {
    return this.readings.subscribe(listener);
  }

  emitReading(tempC: number): void {
    this.readings.emit({timestamp: this.clock.getInstant(), tempC});
  }
}
