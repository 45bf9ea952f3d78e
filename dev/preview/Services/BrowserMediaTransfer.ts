import {createAuthorizationHeader, type ApiClient} from '../../../App/Services/ApiClient';
import type {MediaTransfer} from '../../../App/Services/MediaTransfer';
import type {BrowserFileStore} from './BrowserFileStore';

export function createBrowserMediaTransfer(
  apiClient: ApiClient,
  fileStore: BrowserFileStore,
): MediaTransfer {
  return {
    async uploadFile(token, path) {
      const response = await apiClient.postForm<{remoteKey: string}>(
        '/media',
        {file: fileStore.readBlob(path)},
        {headers: createAuthorizationHeader(token)},
      );
      return response.data.remoteKey;
    },

    async downloadFile(token, remoteKey, path) {
      const response = await apiClient.get<Blob>(`/media/${remoteKey}`, {
        headers: createAuthorizationHeader(token),
        responseType: 'blob',
      });
      await fileStore.writeBlob(path, response.data);
    },
  };
}
