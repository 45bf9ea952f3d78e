// A fake of react-native-file-access with the stricter platform's behaviour for each call.
import {posix} from 'node:path';

type FetchInit = {path: string; headers: Record<string, string>};

export type FakeDownload = {
  url: string;
  headers: Record<string, string>;
  reportProgress(): void;
  complete(status: number, body: string): void;
  fail(): void;
};

export const files = new Map<string, Buffer>();
export const downloads: FakeDownload[] = [];
const directories = new Set<string>();

export const Dirs = {CacheDir: '/cache', DocumentDir: '/documents'};
export const Util = {basename: posix.basename, dirname: posix.dirname};

export function resetFileAccess(): void {
  files.clear();
  downloads.length = 0;
  Dirs.DocumentDir = '/documents';
  directories.clear();
  directories.add(Dirs.CacheDir);
}

export function parsePath(pathOrUri: string): string {
  return pathOrUri.includes('://') ? decodeURIComponent(new URL(pathOrUri).pathname) : pathOrUri;
}

function readFile(pathOrUri: string): Buffer {
  const content = files.get(parsePath(pathOrUri));
  if (!content) {
    throw new Error(`ENOENT: ${pathOrUri}`);
  }
  return content;
}

function writeFile(path: string, content: Buffer): void {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: ${posix.dirname(path)}`);
  }
  files.set(path, content);
}

function listEntries(path: string): string[] {
  return [...files.keys(), ...directories].filter(
    entry => entry === path || entry.startsWith(`${path}/`),
  );
}

function makeAsync<Args extends unknown[], Result>(operation: (...args: Args) => Result) {
  return (...args: Args) => Promise.resolve().then(() => operation(...args));
}

export const FileSystem = {
  exists: makeAsync((path: string) => listEntries(path).length > 0),
  isDir: makeAsync((path: string) => directories.has(path)),
  readFile: makeAsync((path: string, encoding: BufferEncoding) =>
    readFile(path).toString(encoding),
  ),
  cp: makeAsync((source: string, target: string) => writeFile(target, readFile(source))),

  // Android pads a chunk that passes the end of the file with zeros.
  readFileChunk: makeAsync(
    (path: string, offset: number, length: number, encoding: BufferEncoding) =>
      Buffer.concat([readFile(path).subarray(offset)], length).toString(encoding),
  ),

  mkdir: makeAsync((path: string) => {
    if (listEntries(path).length > 0) {
      throw new Error(`EEXIST: ${path}`);
    }
    for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
      directories.add(directory);
    }
  }),

  mv: makeAsync((source: string, target: string) => {
    writeFile(target, readFile(source));
    files.delete(parsePath(source));
  }),

  unlink: makeAsync((path: string) => {
    const entries = listEntries(path);
    if (entries.length === 0) {
      throw new Error(`Failed to unlink '${path}'.`);
    }
    for (const entry of entries) {
      files.delete(entry);
      directories.delete(entry);
    }
  }),

  fetchManaged(url: string, {path, headers}: FetchInit, onProgress: () => void) {
    let fail: () => void;
    const result = new Promise<{ok: boolean; status: number}>((resolve, reject) => {
      fail = () => reject(new Error(`Failed to fetch '${url}'.`));
      downloads.push({
        url,
        headers,
        fail,
        reportProgress() {
          writeFile(path, Buffer.from('partial'));
          onProgress();
        },
        complete(status, body) {
          writeFile(path, Buffer.from(body));
          resolve({ok: status === 200, status});
        },
      });
    });
    return {result, cancel: makeAsync(() => fail())};
  },
};
