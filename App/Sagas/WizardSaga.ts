import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

export function* watchWizard(_context: UserContext): Saga {}
