import {fromByteArray} from 'base64-js';
import {createStore, del, entries, set} from 'idb-keyval';

import type {FileStore} from '../../../App/Services/FileStore';

const blobStore = createStore('tap70-files', 'files');

/** Keeps files in IndexedDB and hands out object URLs. */
export class BrowserFileStore implements FileStore {
  private readonly files = new Map<string, {blob: Blob; uri: string}>();

  static async load(): Promise<BrowserFileStore> {
    const fileStore = new BrowserFileStore();
    for (const [path, blob] of await entries<string, Blob>(blobStore)) {
      fileStore.files.set(path, {blob, uri: URL.createObjectURL(blob)});
    }
    return fileStore;
  }

  getUri(path: string): string {
    return this.files.get(path)?.uri ?? '';
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readBase64(path: string): Promise<string> {
    return fromByteArray(new Uint8Array(await this.readBlob(path).arrayBuffer()));
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeBlob(path, await (await fetch(sourceUri)).blob());
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
        await del(filePath, blobStore);
      }
    }
  }

  readBlob(path: string): Blob {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`no file at path ${path}`);
    }
    return file.blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, blobStore);
    this.files.set(path, {blob, uri: URL.createObjectURL(blob)});
  }
}
