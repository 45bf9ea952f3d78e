import {AxiosError, CanceledError, type AxiosProgressEvent, type AxiosResponse} from 'axios';

import {createApiClient, REQUEST_TIMEOUT_MS} from '../../../../App/Services/ApiClient';
import {createNativeMediaTransfer} from '../../../../App/Services/Native/NativeMediaTransfer';
import {downloads, files, resetFileAccess} from './Fakes/FakeFileAccess';

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));

const API_URL = 'https://api.example.com';
const PATH = 'photos/p1.jpg';

beforeEach(() => {
  jest.useFakeTimers();
  resetFileAccess();
});

describe('uploadFile', () => {
  /** Starts an upload against an axios adapter that answers when the test calls `respond`. */
  async function startUpload() {
    const apiClient = createApiClient(API_URL);
    const request = new Promise<{
      config: AxiosResponse['config'];
      respond: (status: number) => void;
    }>(onRequest => {
      apiClient.defaults.adapter = config =>
        new Promise((resolve, reject) => {
          config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
          onRequest({
            config,
            respond(status) {
              const response = {
                status,
                statusText: '',
                headers: {},
                config,
                data: {remoteKey: 'k1'},
              };
              if (status === 200) {
                resolve(response);
              } else {
                reject(new AxiosError('failed', undefined, config, undefined, response));
              }
            },
          });
        });
    });
    const outcome = createNativeMediaTransfer(apiClient)
      .uploadFile('t1', PATH, 'image/jpeg')
      .catch((error: unknown) => error);
    return {outcome, ...(await request)};
  }

  it('sends the file by URI in the form field "file"', async () => {
    const appendPart = jest.spyOn(FormData.prototype, 'append');

    await startUpload();

    expect(appendPart).toHaveBeenCalledWith('file', {
      uri: `file:///documents/${PATH}`,
      name: 'p1.jpg',
      type: 'image/jpeg',
    });
  });

  it('posts to /media with the token and no overall timeout', async () => {
    const {config} = await startUpload();

    expect(config).toMatchObject({
      url: '/media',
      timeout: 0,
      headers: {Authorization: 'Bearer t1'},
    });
  });

  it('returns the remote key of a slow upload that makes progress', async () => {
    const {outcome, config, respond} = await startUpload();

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    config.onUploadProgress?.({loaded: 1} as AxiosProgressEvent);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    respond(200);

    expect(await outcome).toBe('k1');
  });

  it('aborts after 15 s without progress', async () => {
    const {outcome} = await startUpload();

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({name: 'ApiError', status: null});
  });

  it('rejects with the status of a refusal', async () => {
    const {outcome, respond} = await startUpload();

    respond(413);

    expect(await outcome).toMatchObject({name: 'ApiError', status: 413});
  });
});

describe('downloadFile', () => {
  function startDownload() {
    const outcome = createNativeMediaTransfer(createApiClient(API_URL))
      .downloadFile('t1', 'k1', PATH)
      .catch((error: unknown) => error);
    return {outcome, download: downloads[0]};
  }

  it('requests the remote key with the token', () => {
    const {download} = startDownload();

    expect(download).toMatchObject({
      url: `${API_URL}/media/k1`,
      headers: {Authorization: 'Bearer t1'},
    });
  });

  it('stores a slow download that makes progress', async () => {
    const {outcome, download} = startDownload();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    download?.reportProgress();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    download?.complete(200, 'photo');
    await outcome;

    expect([...files]).toEqual([[`/documents/${PATH}`, Buffer.from('photo')]]);
  });

  it('aborts after 15 s without progress', async () => {
    const {outcome} = startDownload();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({name: 'ApiError', status: null});
  });

  it('leaves no partial file when the connection fails', async () => {
    const {outcome, download} = startDownload();

    download?.reportProgress();
    download?.fail();
    await outcome;

    expect(files.size).toBe(0);
  });

  it('rejects an error response instead of storing its body', async () => {
    const {outcome, download} = startDownload();

    download?.complete(404, '{"detail": "Not Found"}');

    expect(await outcome).toMatchObject({name: 'ApiError', status: 404});
    expect(files.size).toBe(0);
  });
});
