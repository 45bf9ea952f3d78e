import {Dirs, FileSystem, Util} from 'react-native-file-access';

import type {FileStore} from '../FileStore';
import {createFileUri, deleteIfPresent, ensureDirectory} from './FileOperations';

function getAbsolutePath(path: string): string {
  return `${Dirs.DocumentDir}/${path}`;
}

export const nativeFileStore: FileStore = {
  getUri: path => createFileUri(getAbsolutePath(path)),
  hasFile: path => FileSystem.exists(getAbsolutePath(path)),
  readBase64: path => FileSystem.readFile(getAbsolutePath(path), 'base64'),
  deletePath: path => deleteIfPresent(getAbsolutePath(path)),

  async importFile(sourceUri, path) {
    const targetPath = getAbsolutePath(path);
    await ensureDirectory(Util.dirname(targetPath));
    await FileSystem.mv(sourceUri, targetPath);
  },
};
