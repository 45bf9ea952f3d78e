import type {ProbeDetails, ProbeReading} from '../Models/Probe';
import type {Unsubscribe} from './Unsubscribe';

export interface ProbeClient {
  connect(probeId: string): Promise<ProbeDetails>;
  subscribeToReadings(listener: (reading: ProbeReading) => void): Unsubscribe;
}
