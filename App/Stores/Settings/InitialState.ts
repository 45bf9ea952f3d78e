import type {ProbeDetails} from '../../Models/Probe';
import type {Language} from '../../Models/Records';

export type SettingsState = {
  /** Null follows the phone's language. */
  language: Language | null;
  lastProbe: ProbeDetails | null;
};

export const INITIAL_SETTINGS_STATE: SettingsState = {language: null, lastProbe: null};
