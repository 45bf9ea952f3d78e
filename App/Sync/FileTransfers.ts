import {v4 as createUuid} from 'uuid';

import {
  loadDeletedFiles,
  saveLocalPath,
  saveRemoteKey,
  saveUploadError,
  type FileEntity,
  type LocalFile,
  type RemoteFile,
} from '../Database/TransferRepository';
import {getLogoPath, getPhotoPath, getReportPath, getThumbnailPath} from '../Models/MediaPaths';
import {createFailure, type FailureReason, type SyncFailure} from '../Models/SyncRecords';
import {ApiError} from '../Services/ApiClient';
import type {MediaType} from '../Services/MediaTransfer';
import {saveThumbnail} from '../Services/SaveThumbnail';
import type {SyncContext} from './SyncContext';
import {classifyError} from './SyncErrors';

const MEDIA_TYPES: Record<FileEntity, MediaType> = {
  profile: 'image/png',
  photo: 'image/jpeg',
  report: 'application/pdf',
};

/** Returns a failure that a repeat would meet again, and throws a temporary one. */
export async function uploadFile(
  context: SyncContext,
  file: LocalFile,
): Promise<SyncFailure | null> {
  const {database, services} = context;
  let reason: FailureReason = 'fileMissing';
  try {
    if (await services.fileStore.hasFile(file.path)) {
      const {token} = context.session;
      const mediaType = MEDIA_TYPES[file.entity];
      const remoteKey = await services.mediaTransfer.uploadFile(token, file.path, mediaType);
      await saveRemoteKey(database, file, remoteKey);
      return null;
    }
  } catch (error) {
    reportOrRethrow(context, error);
    reason = error instanceof ApiError && error.status === 413 ? 'fileTooLarge' : 'uploadFailed';
  }
  await saveUploadError(database, file);
  return createFailure(file, reason);
}

/** Returns a failure that a repeat would meet again, and throws a temporary one. */
export async function downloadFile(
  context: SyncContext,
  file: RemoteFile,
): Promise<SyncFailure | null> {
  const {mediaTransfer} = context.services;
  const path = getDownloadPath(context.session.userId, file);
  try {
    await mediaTransfer.downloadFile(context.session.token, file.remoteKey, path);
    if (file.entity === 'photo') {
      await saveThumbnail(context.services, path);
    }
    await saveLocalPath(context.database, file, path);
    return null;
  } catch (error) {
    reportOrRethrow(context, error);
    return createFailure(file, 'downloadFailed');
  }
}

export async function removeDeletedFiles({database, services}: SyncContext): Promise<void> {
  for (const file of await loadDeletedFiles(database)) {
    // The path goes first, so that no record ever points to a missing file.
    await saveLocalPath(database, file, null);
    await services.fileStore.deletePath(file.path);
    if (file.entity === 'photo') {
      await services.fileStore.deletePath(getThumbnailPath(file.path));
    }
  }
}

function getDownloadPath(userId: string, {entity, id}: RemoteFile): string {
  switch (entity) {
    case 'photo':
      return getPhotoPath(userId, id);
    case 'report':
      return getReportPath(userId, id);
    case 'profile':
      return getLogoPath(userId, createUuid());
  }
}

function reportOrRethrow({services}: SyncContext, error: unknown): void {
  const kind = classifyError(error);
  if (kind !== 'refused' && kind !== 'internal') {
    throw error;
  }
  services.crashReporter.recordError('sync', error);
}
