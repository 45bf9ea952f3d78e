import {nativeFileStore} from '../../../../App/Services/Native/NativeFileStore';
import {Dirs, files, resetFileAccess} from './Fakes/FakeFileAccess';

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));

const PHOTO_PATH = 'users/u1/photos/p1.jpg';

function importContent(content: string, path: string): Promise<void> {
  files.set(`/cache/${content}`, Buffer.from(content));
  return nativeFileStore.importFile(`file:///cache/${content}`, path);
}

beforeEach(resetFileAccess);

it('moves an imported file into new directories', async () => {
  await importContent('photo', PHOTO_PATH);

  expect([...files.keys()]).toEqual([`/documents/${PHOTO_PATH}`]);
});

it('replaces an existing file', async () => {
  await importContent('old', PHOTO_PATH);

  await importContent('new', PHOTO_PATH);

  expect(await nativeFileStore.readBase64(PHOTO_PATH)).toBe(btoa('new'));
});

it('imports two files into one new directory concurrently', async () => {
  await Promise.all([importContent('a', 'photos/a.jpg'), importContent('b', 'photos/b.jpg')]);

  expect([...files.keys()].sort()).toEqual(['/documents/photos/a.jpg', '/documents/photos/b.jpg']);
});

it('rejects when the directory cannot be created', async () => {
  files.set('/documents/photos', Buffer.from('a file'));

  await expect(importContent('a', 'photos/a.jpg')).rejects.toThrow('EEXIST');
});

it('finds a file after an app update has moved the document directory', async () => {
  await importContent('photo', PHOTO_PATH);

  Dirs.DocumentDir = '/updated/documents';
  files.clear();
  files.set(`/updated/documents/${PHOTO_PATH}`, Buffer.from('photo'));

  expect(await nativeFileStore.hasFile(PHOTO_PATH)).toBe(true);
  expect(nativeFileStore.getUri(PHOTO_PATH)).toBe(`file:///updated/documents/${PHOTO_PATH}`);
});

it('percent-encodes the URI', () => {
  Dirs.DocumentDir = '/App Data';

  expect(nativeFileStore.getUri('Süd #1.pdf')).toBe('file:///App%20Data/S%C3%BCd%20%231.pdf');
});

it('deletes a directory with its files', async () => {
  await importContent('photo', PHOTO_PATH);

  await nativeFileStore.deletePath('users/u1');

  expect(await nativeFileStore.hasFile(PHOTO_PATH)).toBe(false);
});

it('resolves when the path to delete is absent', async () => {
  await expect(nativeFileStore.deletePath(PHOTO_PATH)).resolves.toBeUndefined();
});
