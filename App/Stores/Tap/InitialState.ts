export type TapState = object;

export const INITIAL_TAP_STATE: TapState = {};
