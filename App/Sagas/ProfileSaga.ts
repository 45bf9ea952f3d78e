import isMatch from 'lodash/isMatch';
import {call, put, takeLatest} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {selectRecord} from '../Database/SelectRecords';
import {getLogoPath} from '../Models/MediaPaths';
import type {ProfileDetails} from '../Models/ProfileForm';
import {createInsert, createUpdate} from '../Models/RecordChange';
import type {Profile} from '../Models/Records';
import type {FileStore} from '../Services/FileStore';
import type {ResizeOptions} from '../Services/ImageProcessor';
import type {PhotoSource} from '../Services/PhotoSource';
import {ProfileActions, type LogoPick, type ProfileEdit} from '../Stores/Profile/Actions';
import {RecordActions} from '../Stores/Records/Actions';
import {deleteUnusedFile} from './DeleteUnusedFile';
import {takeRequest, type Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import type {UserContext} from './UserContext';

// PNG keeps a transparent background.
const LOGO_OPTIONS: ResizeOptions = {maxSidePx: 600, format: 'png', quality: 1};
const EMPTY_PROFILE = {displayName: '', company: '', logoKey: null, logoUri: null};

type ProfileFields = Omit<Profile, 'id'>;

export function* watchProfile(context: UserContext): Saga {
  const {services} = context;
  yield* takeLatest([ProfileActions.load, RecordActions.pulled], () => reloadProfile(context));
  yield* takeRequest(services, ProfileActions.pickLogo, () => pickLogo(services.photoSource));
  yield* takeRequest(services, ProfileActions.save, edit => saveProfile(context, edit));
  yield* reloadProfile(context);
}

function* reloadProfile(context: UserContext): Saga {
  const {fileStore, crashReporter} = context.services;
  try {
    const profile = yield* call(loadProfile, context);
    yield* put(ProfileActions.loaded(resolveProfile(fileStore, profile ?? EMPTY_PROFILE)));
  } catch (error) {
    crashReporter.recordError('database', error);
    yield* put(ProfileActions.loadFailed());
  }
}

function* saveProfile(
  context: UserContext,
  {values, logoChange}: ProfileEdit,
): Saga<'saved' | 'logoUnreadable'> {
  const {services, session} = context;
  if (logoChange.type === 'keep') {
    yield* writeProfile(context, values);
    return 'saved';
  }
  if (logoChange.type === 'remove') {
    yield* writeProfile(context, {...values, logoUri: null, logoKey: null});
    return 'saved';
  }
  const logoUri = getLogoPath(session.userId, createUuid());
  try {
    yield* call(() =>
      services.imageProcessor.saveResizedImage(logoChange.sourceUri, logoUri, LOGO_OPTIONS),
    );
  } catch (error) {
    services.crashReporter.recordError('app', error);
    return 'logoUnreadable';
  }
  yield* writeProfile(context, {...values, logoUri, logoKey: null});
  return 'saved';
}

function* writeProfile(context: UserContext, fields: Partial<ProfileFields>): Saga {
  const id = context.session.userId;
  const stored = yield* call(loadProfile, context);
  // An unchanged write would win against a real edit that has not been pulled yet.
  if (isMatch(stored ?? EMPTY_PROFILE, fields)) {
    return;
  }
  yield* saveChanges(context, null, [
    stored
      ? createUpdate('profile', id, fields)
      : createInsert('profile', {...EMPTY_PROFILE, ...fields, id}),
  ]);
  yield* reloadProfile(context);
  if (stored?.logoUri && 'logoUri' in fields) {
    yield* call(deleteUnusedFile, context.services, stored.logoUri);
  }
}

function loadProfile({database, session}: UserContext): Promise<Profile | null> {
  return selectRecord(database, 'profile', session.userId);
}

async function pickLogo(photoSource: PhotoSource): Promise<LogoPick> {
  const pick = await photoSource.pickImages(1);
  if (pick.status !== 'picked') {
    return pick;
  }
  const [uri] = pick.uris;
  return uri ? {status: 'picked', uri} : {status: 'cancelled'};
}

function resolveProfile(fileStore: FileStore, profile: ProfileFields): ProfileDetails {
  const {displayName, company, logoKey, logoUri} = profile;
  const hasLogo = logoUri !== null || logoKey !== null;
  return {displayName, company, logo: hasLogo ? {uri: logoUri && fileStore.getUri(logoUri)} : null};
}
