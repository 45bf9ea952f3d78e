import type {Storage} from 'redux-persist';

import type {Session} from '../../../App/Models/Session';
import type {SessionStore} from '../../../App/Services/SessionStore';

export const SESSION_STORAGE_KEY = 'tap70-session';

export const browserSettingsStorage: Storage = {
  getItem: async (key: string) => localStorage.getItem(key),
  setItem: async (key: string, value: string) => localStorage.setItem(key, value),
  removeItem: async (key: string) => localStorage.removeItem(key),
};

export const browserSessionStore: SessionStore = {
  loadSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY) ?? 'null') as Session | null,
  saveSession: async session => localStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
