import {all, call} from 'typed-redux-saga';

import type {Saga} from './Effects';
import {watchOpenProject} from './OpenProjectSaga';
import {watchProbe} from './ProbeSaga';
import {watchProfile} from './ProfileSaga';
import {watchProject} from './ProjectSaga';
import {watchReport} from './ReportSaga';
import {watchSync} from './SyncSaga';
import {watchTap} from './TapSaga';
import type {UserContext} from './UserContext';
import {watchWizard} from './WizardSaga';

const WATCHERS = [
  watchOpenProject,
  watchProbe,
  watchProfile,
  watchProject,
  watchReport,
  watchSync,
  watchTap,
  watchWizard,
];

/** Runs from sign-in until sign-out cancels it. */
export function* runUserSagas(context: UserContext): Saga {
  yield* all(WATCHERS.map(watcher => call(watcher, context)));
}
