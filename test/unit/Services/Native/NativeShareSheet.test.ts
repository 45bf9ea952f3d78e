import Share from 'react-native-share';

import {nativeShareSheet} from '../../../../App/Services/Native/NativeShareSheet';
import type {PdfShareRequest} from '../../../../App/Services/ShareSheet';
import {files, resetFileAccess} from './Fakes/FakeFileAccess';

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const openSheet = jest.mocked(Share.open);

const REQUEST: PdfShareRequest = {
  path: 'reports/r1.pdf',
  fileName: 'Haus Süd #3.pdf',
  subject: 'Report Haus Süd',
  recipients: ['a@example.com', 'b@example.com'],
};

beforeEach(() => {
  resetFileAccess();
  files.set('/documents/reports/r1.pdf', Buffer.from('%PDF'));
  openSheet.mockReset().mockResolvedValue({success: true, message: 'OK'});
});

it('shares a copy in the cache directory that has the requested name', async () => {
  await nativeShareSheet.sharePdf(REQUEST);

  expect(String(files.get('/cache/share/Haus Süd #3.pdf'))).toBe('%PDF');
  expect(openSheet).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///cache/share/Haus%20S%C3%BCd%20%233.pdf'}),
  );
});

it('passes the subject and the recipients', async () => {
  await nativeShareSheet.sharePdf(REQUEST);

  expect(openSheet).toHaveBeenCalledWith(
    expect.objectContaining({subject: 'Report Haus Süd', email: 'a@example.com, b@example.com'}),
  );
});

it('passes no address when there are no recipients', async () => {
  await nativeShareSheet.sharePdf({...REQUEST, recipients: []});

  expect(openSheet).toHaveBeenCalledWith(expect.objectContaining({email: undefined}));
});

it('deletes the copy of the previous share', async () => {
  await nativeShareSheet.sharePdf(REQUEST);

  await nativeShareSheet.sharePdf({...REQUEST, fileName: 'Next.pdf'});

  expect([...files.keys()]).toEqual(['/documents/reports/r1.pdf', '/cache/share/Next.pdf']);
});

it('resolves when the user cancels', async () => {
  openSheet.mockImplementation(({failOnCancel = true}) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({success: false, message: 'CANCELED'}),
  );

  await expect(nativeShareSheet.sharePdf(REQUEST)).resolves.toBeUndefined();
});
