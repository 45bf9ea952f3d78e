import {call, put, select} from 'typed-redux-saga';

import {loadDownloads, loadUploads} from '../Database/TransferRepository';
import {omitFailed, type RecordVersion, type SyncFailure} from '../Models/SyncRecords';
import {RecordActions} from '../Stores/Records/Actions';
import {SyncActions} from '../Stores/Sync/Actions';
import {selectFailuresByKey} from '../Stores/Sync/Selectors';
import {downloadFile, removeDeletedFiles, uploadFile} from '../Sync/FileTransfers';
import {classifyError} from '../Sync/SyncErrors';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

// One file that keeps failing must not hold back the others, but an outage should end the pass.
const MAX_ERRORS_PER_PASS = 3;

export function* uploadFiles(context: UserContext): Saga {
  const files = yield* call(loadUploads, context.database);
  yield* transferFiles(context, files, function* (file) {
    const failure = yield* call(uploadFile, context, file);
    yield* put(RecordActions.written({projectId: file.projectId}));
    return failure;
  });
}

export function* downloadFiles(context: UserContext): Saga {
  yield* call(removeDeletedFiles, context);
  const files = yield* call(loadDownloads, context.database);
  yield* transferFiles(context, files, function* (file) {
    const failure = yield* call(downloadFile, context, file);
    yield* put(SyncActions.fileDownloaded());
    return failure;
  });
}

function* transferFiles<File extends RecordVersion>(
  context: UserContext,
  files: File[],
  transferFile: (file: File) => Saga<SyncFailure | null>,
): Saga {
  const {userId} = context.session;
  const errors: unknown[] = [];
  for (const file of omitFailed(files, yield* select(selectFailuresByKey, userId))) {
    try {
      const failure = yield* transferFile(file);
      if (failure) {
        yield* put(SyncActions.itemsFailed({userId, failures: [failure]}));
      }
    } catch (error) {
      errors.push(error);
      if (errors.length === MAX_ERRORS_PER_PASS || classifyError(error) === 'unauthorized') {
        break;
      }
    }
  }
  if (errors.length > 0) {
    throw errors.at(-1);
  }
}
