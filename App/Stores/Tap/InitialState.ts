import type {Run} from '../../Models/Records';
import type {TapPhoto} from '../../Models/TapPhoto';

/** What the open project's contents leave out: photos, and runs with their readings. */
export type TapDetails = {photos: TapPhoto[]; runs: Run[]};

export type TapState = {tapId: string | null; details: TapDetails | null; hasLoadFailed: boolean};

export const INITIAL_TAP_STATE: TapState = {tapId: null, details: null, hasLoadFailed: false};
