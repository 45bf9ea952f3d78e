/** Every `path` is relative to the document directory. Writes create missing parent directories. */
export interface FileStore {
  /** The absolute URI, for image and PDF views and the share sheet. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  /** Moves a temporary file to `path`, replacing any file there. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a file or a whole directory. An absent path is not an error. */
  deletePath(path: string): Promise<void>;
}
