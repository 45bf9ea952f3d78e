import type {FileStore} from '../../../App/Services/FileStore';

export class InMemoryFileStore implements FileStore {
  documentUri = 'file:///documents';
  readonly files = new Map<string, Buffer>();
  /** Files outside the document directory, by URI. */
  readonly temporaryFiles = new Map<string, Buffer>();

  getUri(path: string) {
    return `${this.documentUri}/${path}`;
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async readBase64(path: string) {
    return this.readUri(this.getUri(path)).toString('base64');
  }

  async importFile(sourceUri: string, path: string) {
    this.files.set(path, this.readUri(sourceUri));
    this.temporaryFiles.delete(sourceUri);
  }

  async deletePath(path: string) {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  readUri(uri: string) {
    const content =
      this.temporaryFiles.get(uri) ?? this.files.get(uri.replace(`${this.documentUri}/`, ''));
    if (!content) {
      throw new Error(`no file at uri ${uri}`);
    }
    return content;
  }

  createTemporaryFile(content: string | Buffer) {
    const uri = `file:///temporary/${crypto.randomUUID()}`;
    this.temporaryFiles.set(uri, Buffer.from(content));
    return uri;
  }
}
