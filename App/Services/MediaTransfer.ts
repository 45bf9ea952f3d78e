export type MediaType = 'image/jpeg' | 'image/png' | 'application/pdf';

/** Moves FileStore files to and from the server. Rejects with ApiError, also after 15 s without progress. */
export interface MediaTransfer {
  /** Returns the `remoteKey`. */
  uploadFile(token: string, path: string, mediaType: MediaType): Promise<string>;
  /** The file appears at `path` only when it is complete. */
  downloadFile(token: string, remoteKey: string, path: string): Promise<void>;
}
