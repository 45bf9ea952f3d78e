import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Session} from '../../Models/Session';
import type {SessionStore} from '../SessionStore';

const KEYCHAIN_SERVICE = 'app.tap70.session';

export const nativeSessionStore: SessionStore = {
  async loadSession() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? (JSON.parse(credentials.password) as Session) : null;
  },

  async saveSession(session) {
    await setGenericPassword(session.userId, JSON.stringify(session), {
      service: KEYCHAIN_SERVICE,
      // iOS can start or resume the app while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSession() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
