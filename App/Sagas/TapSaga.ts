import isEqual from 'lodash/isEqual';
import {call, fork, put, select, takeLatest} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {loadTapDeletion} from '../Database/DeletionRepository';
import {loadFinishedTapRuns, loadTapPhotos} from '../Database/TapRepository';
import {findNode, getNextSortIndex} from '../Models/LocationTree';
import {getThumbnailPath} from '../Models/MediaPaths';
import {createInsert, createUpdate} from '../Models/RecordChange';
import type {Photo} from '../Models/Records';
import type {TapPhoto} from '../Models/TapPhoto';
import type {FileStore} from '../Services/FileStore';
import {selectLocationTree} from '../Stores/OpenProject/Selectors';
import {RecordActions} from '../Stores/Records/Actions';
import {TapActions} from '../Stores/Tap/Actions';
import {selectOpenTapId, selectTapDetails} from '../Stores/Tap/Selectors';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import {watchPhotos} from './PhotoSaga';
import type {UserContext} from './UserContext';

export function* watchTap(context: UserContext): Saga {
  const {services, database} = context;
  yield* fork(watchPhotos, context);
  yield* takeLatest([TapActions.open, RecordActions.written, RecordActions.pulled], () =>
    reloadOpenTap(context),
  );

  yield* takeRequest(services, TapActions.create, function* ({projectId, values}) {
    const sortIndex = yield* getSortIndexAtEnd(values.locationId);
    const tap = {...values, id: createUuid(), projectId, sortIndex};
    yield* saveChanges(context, projectId, [createInsert('tap', tap)]);
    return tap.id;
  });

  yield* takeRequest(services, TapActions.update, function* ({projectId, tapId, values}) {
    const fields = values.locationId
      ? {...values, sortIndex: yield* getSortIndexAtEnd(values.locationId)}
      : values;
    yield* saveChanges(context, projectId, [createUpdate('tap', tapId, fields)]);
  });

  yield* takeRequest(services, TapActions.delete, function* ({projectId, tapId}) {
    yield* saveChanges(context, projectId, yield* call(loadTapDeletion, database, [tapId]));
  });
}

function* getSortIndexAtEnd(locationId: string): Saga<number> {
  const tree = yield* select(selectLocationTree);
  return getNextSortIndex(findNode(tree, locationId)?.taps ?? []);
}

function* reloadOpenTap({services, database}: UserContext): Saga {
  const tapId = yield* select(selectOpenTapId);
  if (tapId === null) {
    return;
  }
  try {
    const photos = yield* call(loadTapPhotos, database, tapId);
    const runs = yield* call(loadFinishedTapRuns, database, tapId);
    const details = {photos: photos.map(photo => resolvePhoto(services.fileStore, photo)), runs};
    // Most writes concern other records, and must not redraw the charts.
    if (!isEqual(details, yield* select(selectTapDetails, tapId))) {
      yield* put(TapActions.loaded({tapId, details}));
    }
  } catch (error) {
    services.crashReporter.recordError('database', error);
    yield* put(TapActions.loadFailed({tapId}));
  }
}

function resolvePhoto(fileStore: FileStore, {id, takenAt, localUri}: Photo): TapPhoto {
  return {
    id,
    takenAt,
    uri: localUri && fileStore.getUri(localUri),
    thumbnailUri: localUri && fileStore.getUri(getThumbnailPath(localUri)),
  };
}
