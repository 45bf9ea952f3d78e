import axios, {isAxiosError, type AxiosInstance} from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. It carries no URL, header or body, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** `status` is null when the server did not answer. */
  constructor(readonly status: number | null) {
    super(status === null ? 'request got no response' : `request failed with status ${status}`);
  }
}

export type ApiClient = AxiosInstance;

export function createApiClient(apiUrl: string): ApiClient {
  const client = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiError(error.response?.status ?? null) : error;
  });
  return client;
}

export function createAuthorizationHeader(token: string): {Authorization: string} {
  return {Authorization: `Bearer ${token}`};
}
