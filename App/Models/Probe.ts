import type {Instant} from './Instant';

/** A connected probe. A text that the probe does not report is empty. */
export type ProbeDetails = {
  id: string;
  name: string;
  firmware: string;
  serial: string;
  batteryPct: number | null;
  isSimulated: boolean;
};

/** Stamped on arrival. `tempC` is unrounded, and NaN when the probe sent an error value. */
export type ProbeReading = {timestamp: Instant; tempC: number};
