import type {UserDatabase} from '../Database/UserDatabase';
import type {Session} from '../Models/Session';
import type {Services} from '../Services/Services';

/** Signing in again replaces `session`, so read the token for each request. */
export type SyncContext = {
  services: Pick<
    Services,
    'apiClient' | 'crashReporter' | 'fileStore' | 'imageProcessor' | 'mediaTransfer'
  >;
  database: UserDatabase;
  session: Session;
};
