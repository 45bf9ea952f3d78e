import {ApiError, createApiClient, REQUEST_TIMEOUT_MS} from '../../../App/Services/ApiClient';
import type {LiveChannel} from '../../../App/Services/LiveChannel';
import type {MediaTransfer} from '../../../App/Services/MediaTransfer';
import type {Services} from '../../../App/Services/Services';
import type {FakePhone} from '../../../dev/Fakes/FakePhone';
import type {
  ApiRequest,
  ApiResponse,
  InMemoryApiServer,
} from '../../../dev/InMemoryApi/InMemoryApiServer';
import type {InMemoryFileStore} from './InMemoryFileStore';

type NetworkServices = Pick<Services, 'apiClient' | 'liveChannel' | 'mediaTransfer'>;

/** Stands between a phone and the server. Null means no response. */
export type Interceptor = (
  request: ApiRequest,
  forward: () => Promise<ApiResponse | null>,
) => Promise<ApiResponse | null>;

export const forwardRequest: Interceptor = (_request, forward) => forward();

export function createUnreachableNetwork(): NetworkServices {
  const failRequest = () => Promise.reject(new ApiError(null));
  const apiClient = createApiClient('http://127.0.0.1');
  apiClient.defaults.adapter = failRequest;
  return {
    apiClient,
    liveChannel: {connect: () => () => undefined},
    mediaTransfer: {uploadFile: failRequest, downloadFile: failRequest},
  };
}

/** One phone's link to an InMemoryApiServer. It opens no socket, so it works under fake timers. */
export class FakeNetwork {
  readonly requests: ApiRequest[] = [];
  readonly services: NetworkServices;
  intercept = forwardRequest;
  openSocketCount = 0;
  isWebSocketBlocked = false;

  constructor(
    private readonly server: InMemoryApiServer,
    private readonly phone: FakePhone,
    private readonly fileStore: InMemoryFileStore,
  ) {
    this.services = {
      apiClient: this.createApiClient(),
      liveChannel: this.createLiveChannel(),
      mediaTransfer: this.createMediaTransfer(),
    };
  }

  private async sendRequest(request: ApiRequest): Promise<ApiResponse> {
    if (!this.phone.isOnline) {
      throw new ApiError(null);
    }
    this.requests.push(request);
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const response = await Promise.race([
      this.intercept(request, () => this.server.handleRequest(request)),
      new Promise<null>(resolve => {
        timerId = setTimeout(() => resolve(null), REQUEST_TIMEOUT_MS);
      }),
    ]).finally(() => clearTimeout(timerId));
    if (!response || response.status >= 400) {
      throw new ApiError(response?.status ?? null);
    }
    return response;
  }

  private createApiClient() {
    const apiClient = createApiClient('');
    apiClient.defaults.adapter = async config => {
      const {status, body} = await this.sendRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url: apiClient.getUri(config),
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
        body: config.data && JSON.parse(config.data),
      });
      return {data: JSON.stringify(body), status, statusText: '', headers: {}, config};
    };
    return apiClient;
  }

  private createMediaTransfer(): MediaTransfer {
    return {
      uploadFile: async (token, path) => {
        const content = this.fileStore.readUri(this.fileStore.getUri(path));
        const {body} = await this.sendRequest({
          method: 'POST',
          url: '/media',
          token,
          body: content,
        });
        return (body as {remoteKey: string}).remoteKey;
      },
      downloadFile: async (token, remoteKey, path) => {
        const {body} = await this.sendRequest({method: 'GET', url: `/media/${remoteKey}`, token});
        this.fileStore.files.set(path, body as Buffer);
      },
    };
  }

  private createLiveChannel(): LiveChannel {
    return {
      connect: (token, listener) => {
        const account = this.server.accountsByToken.get(token);
        if (!account || this.isWebSocketBlocked) {
          listener('closed');
          return () => undefined;
        }
        this.openSocketCount += 1;
        const unsubscribe = account.changes.subscribe(() => listener('changed'));
        listener('ready');
        return () => {
          this.openSocketCount -= 1;
          unsubscribe();
        };
      },
    };
  }
}
