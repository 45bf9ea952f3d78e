import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchProbe(_context: UserContext): Saga {}
