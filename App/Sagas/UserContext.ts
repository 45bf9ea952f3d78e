import type {UserDatabase} from '../Database/UserDatabase';
import type {Session} from '../Models/Session';
import type {Services} from '../Services/Services';

/** What the sagas of a signed-in user work with. Signing in again replaces `session`. */
export type UserContext = {services: Services; database: UserDatabase; session: Session};
