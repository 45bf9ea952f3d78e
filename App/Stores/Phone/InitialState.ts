export type PhoneState = {isForeground: boolean; isOnline: boolean; appVersion: string};

export const INITIAL_PHONE_STATE: PhoneState = {isForeground: true, isOnline: true, appVersion: ''};
