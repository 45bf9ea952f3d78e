import {FileSystem} from 'react-native-file-access';

/** Percent-encodes each segment, since the native libraries parse the result as a URL. */
export function createFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Creates the directory and its parents. An existing directory is not an error. */
export async function ensureDirectory(absolutePath: string): Promise<void> {
  try {
    await FileSystem.mkdir(absolutePath);
  } catch (error) {
    // Android rejects when the directory exists, also when a concurrent call has just created it.
    if (!(await FileSystem.isDir(absolutePath))) {
      throw error;
    }
  }
}

/** Deletes a file or a whole directory. An absent path is not an error. */
export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}
