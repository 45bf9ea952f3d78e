import debounce from 'lodash/debounce';
import {Dirs, FileSystem, Util, type FetchResult} from 'react-native-file-access';
import {v4 as createUuid} from 'uuid';

import {
  ApiError,
  createAuthorizationHeader,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from '../ApiClient';
import type {MediaTransfer} from '../MediaTransfer';
import {createFileUri, deleteIfPresent} from './FileOperations';
import {nativeFileStore} from './NativeFileStore';

/** React Native's FormData takes a file as `{uri, name, type}`, which the DOM's type does not allow. */
type NativeFormData = {append(name: string, value: unknown): void};

/** Calls `abort` after REQUEST_TIMEOUT_MS without a call of `restart`. */
function startStallTimer(abort: () => void): {restart: () => void; stop: () => void} {
  const restart = debounce(abort, REQUEST_TIMEOUT_MS);
  restart();
  return {restart, stop: () => restart.cancel()};
}

/** Streams the response body to disk in native code, whatever the status. */
async function fetchToFile(url: string, token: string, absolutePath: string): Promise<FetchResult> {
  const stallTimer = startStallTimer(() => void download.cancel());
  const download = FileSystem.fetchManaged(
    url,
    {headers: createAuthorizationHeader(token), path: absolutePath},
    stallTimer.restart,
  );
  try {
    return await download.result;
  } catch {
    throw new ApiError(null);
  } finally {
    stallTimer.stop();
  }
}

export function createNativeMediaTransfer(apiClient: ApiClient): MediaTransfer {
  return {
    async uploadFile(token, path, mediaType) {
      const form: NativeFormData = new FormData();
      form.append('file', {
        uri: nativeFileStore.getUri(path),
        name: Util.basename(path),
        type: mediaType,
      });
      const abortController = new AbortController();
      const stallTimer = startStallTimer(() => abortController.abort());
      try {
        const response = await apiClient.post<{remoteKey: string}>('/media', form, {
          headers: createAuthorizationHeader(token),
          // The client's default timeout covers the whole request, which a large file exceeds.
          timeout: 0,
          signal: abortController.signal,
          onUploadProgress: stallTimer.restart,
        });
        return response.data.remoteKey;
      } finally {
        stallTimer.stop();
      }
    },

    async downloadFile(token, remoteKey, path) {
      const url = apiClient.getUri({url: `/media/${encodeURIComponent(remoteKey)}`});
      const temporaryPath = `${Dirs.CacheDir}/download-${createUuid()}`;
      try {
        const response = await fetchToFile(url, token, temporaryPath);
        if (!response.ok) {
          throw new ApiError(response.status);
        }
        await nativeFileStore.importFile(createFileUri(temporaryPath), path);
      } finally {
        await deleteIfPresent(temporaryPath);
      }
    },
  };
}
