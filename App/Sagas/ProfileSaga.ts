import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchProfile(_context: UserContext): Saga {}
