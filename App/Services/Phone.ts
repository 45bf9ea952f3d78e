import type {Unsubscribe} from './Unsubscribe';

export type RunSignal = 'start' | 'pass' | 'fail';

/** The phone's own state and outputs. */
export interface Phone {
  readonly appVersion: string;
  /** The preferred language codes, best first, such as `['de', 'en']`. */
  getLanguageCodes(): string[];
  getDeviceName(): Promise<string>;
  openAppSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** Plays the signal's own sound and vibration. */
  playSignal(signal: RunSignal): void;
  /** Reports changes only. The app starts in the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports the current value soon after subscribing, then each change. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
}
