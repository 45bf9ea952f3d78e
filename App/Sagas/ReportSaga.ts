import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchReport(_context: UserContext): Saga {}
