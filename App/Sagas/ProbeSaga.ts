import {fork} from 'typed-redux-saga';

import type {Saga} from './Effects';
import {watchProbeConnection} from './ProbeConnectionSaga';
import {watchProbeScan} from './ProbeScanSaga';
import {watchBluetoothStatus} from './ProbeStatusSaga';
import type {UserContext} from './UserContext';

export function* watchProbe({services}: UserContext): Saga {
  yield* fork(watchBluetoothStatus, services);
  yield* fork(watchProbeScan, services);
  yield* fork(watchProbeConnection, services);
}
