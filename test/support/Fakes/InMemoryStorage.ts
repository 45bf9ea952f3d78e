import type {Session} from '../../../App/Models/Session';
import type {SessionStore} from '../../../App/Services/SessionStore';

export class InMemorySettingsStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

export class InMemorySessionStore implements SessionStore {
  constructor(public session: Session | null) {}

  async loadSession() {
    return this.session;
  }

  async saveSession(session: Session) {
    this.session = session;
  }

  async clearSession() {
    this.session = null;
  }
}
