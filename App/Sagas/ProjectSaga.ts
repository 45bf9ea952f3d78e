import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchProject(_context: UserContext): Saga {}
