import {fork} from 'typed-redux-saga';

import type {Services} from '../Services/Services';
import type {Saga} from './Effects';
import {watchLanguage} from './LanguageSaga';
import {watchPhone} from './PhoneSaga';
import {watchSession} from './SessionSaga';

export function* runRootSaga(services: Services): Saga {
  yield* fork(watchLanguage, services);
  yield* fork(watchPhone, services);
  yield* fork(watchSession, services);
}
