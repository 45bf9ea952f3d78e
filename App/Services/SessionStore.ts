import type {Session} from '../Models/Session';

/** Keeps the session in the platform's keystore. */
export interface SessionStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
