import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import type {ShareSheet} from '../ShareSheet';
import {createFileUri, deleteIfPresent, ensureDirectory} from './FileOperations';
import {nativeFileStore} from './NativeFileStore';

/**
 * The recipient sees the file's name on disk, and Android's file provider exposes only the cache
 * directory. The copy stays until the next share, because the target app reads it after the sheet closes.
 */
async function copyForSharing(path: string, fileName: string): Promise<string> {
  const shareDirectory = `${Dirs.CacheDir}/share`;
  const copyPath = `${shareDirectory}/${fileName}`;
  await deleteIfPresent(shareDirectory);
  await ensureDirectory(shareDirectory);
  await FileSystem.cp(nativeFileStore.getUri(path), copyPath);
  return createFileUri(copyPath);
}

export const nativeShareSheet: ShareSheet = {
  async sharePdf({path, fileName, subject, recipients}) {
    await Share.open({
      url: await copyForSharing(path, fileName),
      type: 'application/pdf',
      title: subject,
      subject,
      // Android only: the iOS share sheet takes no recipients.
      email: recipients.length > 0 ? recipients.join(', ') : undefined,
      failOnCancel: false,
    });
  },
};
