import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchTap(_context: UserContext): Saga {}
