import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchSync(_context: UserContext): Saga {}
