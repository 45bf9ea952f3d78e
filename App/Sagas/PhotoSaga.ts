import {call, put} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {selectRecord} from '../Database/SelectRecords';
import {loadTapPhotos} from '../Database/TapRepository';
import {getCorrectedNowMs} from '../Database/UserDatabase';
import {getPhotoPath, getThumbnailPath, PHOTO_MAX_SIDE_PX} from '../Models/MediaPaths';
import {createInsert, createUpdate} from '../Models/RecordChange';
import {getRemainingPhotoCount, MAX_PHOTOS_PER_TAP} from '../Models/TapPhoto';
import type {ResizeOptions} from '../Services/ImageProcessor';
import {saveThumbnail} from '../Services/SaveThumbnail';
import type {Services} from '../Services/Services';
import {NoticeActions} from '../Stores/Notice/Actions';
import {TapActions, type LibraryImportResult, type TapReference} from '../Stores/Tap/Actions';
import {deleteUnusedFile} from './DeleteUnusedFile';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import type {UserContext} from './UserContext';

const PHOTO_OPTIONS: ResizeOptions = {maxSidePx: PHOTO_MAX_SIDE_PX, format: 'jpeg', quality: 0.8};

export function* watchPhotos(context: UserContext): Saga {
  const {services, database} = context;
  yield* takeRequest(services, TapActions.requestCameraAccess, () =>
    services.photoSource.requestCameraPermission(),
  );
  yield* takeRequest(services, TapActions.addCameraPhoto, function* ({uri, ...tap}) {
    const hasCapacity = (yield* checkRemainingCount(context, tap.tapId)) > 0;
    return hasCapacity && (yield* addPhotos(context, tap, [uri])) > 0;
  });
  yield* takeRequest(services, TapActions.addLibraryPhotos, tap => addLibraryPhotos(context, tap));
  yield* takeRequest(services, TapActions.deletePhoto, function* ({projectId, photoId}) {
    const photo = yield* call(() => selectRecord(database, 'photo', photoId));
    // If a later edit on another device revives the photo, sync downloads its file again.
    const deletion = createUpdate('photo', photoId, {deleted: true, localUri: null});
    yield* saveChanges(context, projectId, [deletion]);
    if (photo?.localUri) {
      yield* deletePhotoFiles(services, photo.localUri);
    }
  });
}

function* addLibraryPhotos(context: UserContext, tap: TapReference): Saga<LibraryImportResult> {
  const remainingCount = yield* checkRemainingCount(context, tap.tapId);
  if (remainingCount === 0) {
    return 'notAdded';
  }
  const pick = yield* call(() => context.services.photoSource.pickImages(remainingCount));
  if (pick.status !== 'picked') {
    return pick.status === 'denied' ? 'denied' : 'notAdded';
  }
  return (yield* addPhotos(context, tap, pick.uris)) > 0 ? 'added' : 'notAdded';
}

/** Returns how many more photos the tap takes, and shows a notice if that is none. */
function* checkRemainingCount({database}: UserContext, tapId: string): Saga<number> {
  const photos = yield* call(loadTapPhotos, database, tapId);
  const remainingCount = getRemainingPhotoCount(photos.length);
  if (remainingCount === 0) {
    const values = {max: MAX_PHOTOS_PER_TAP};
    yield* put(NoticeActions.show({tone: 'neutral', messageKey: 'photos.limitReached', values}));
  }
  return remainingCount;
}

/** Adds each readable image, shows a notice about the others, and returns the number added. */
function* addPhotos(context: UserContext, tap: TapReference, sourceUris: string[]): Saga<number> {
  const nowMs = yield* call(getCorrectedNowMs, context.database);
  let addedCount = 0;
  for (const [index, sourceUri] of sourceUris.entries()) {
    // One millisecond apart, because photos are ordered by takenAt.
    if (yield* addPhoto(context, tap, sourceUri, nowMs + index)) {
      addedCount += 1;
    }
  }
  if (addedCount < sourceUris.length) {
    const values = {count: sourceUris.length - addedCount};
    yield* put(NoticeActions.show({tone: 'negative', messageKey: 'photos.unreadable', values}));
  }
  return addedCount;
}

function* addPhoto(
  context: UserContext,
  {projectId, tapId}: TapReference,
  sourceUri: string,
  takenAt: number,
): Saga<boolean> {
  const {services, session} = context;
  const id = createUuid();
  const localUri = getPhotoPath(session.userId, id);
  if (!(yield* savePhotoFiles(services, sourceUri, localUri))) {
    return false;
  }
  try {
    yield* saveChanges(context, projectId, [
      createInsert('photo', {
        id,
        tapId,
        takenAt,
        localUri,
        remoteKey: null,
        uploadState: 'pending',
      }),
    ]);
    return true;
  } catch (error) {
    yield* deletePhotoFiles(services, localUri);
    throw error;
  }
}

function* savePhotoFiles(services: Services, sourceUri: string, path: string): Saga<boolean> {
  const {imageProcessor, crashReporter} = services;
  try {
    yield* call(() => imageProcessor.saveResizedImage(sourceUri, path, PHOTO_OPTIONS));
    yield* call(saveThumbnail, services, path);
    return true;
  } catch (error) {
    crashReporter.recordError('app', error);
    yield* deletePhotoFiles(services, path);
    return false;
  }
}

function* deletePhotoFiles(services: Services, path: string): Saga {
  yield* call(deleteUnusedFile, services, path);
  yield* call(deleteUnusedFile, services, getThumbnailPath(path));
}
