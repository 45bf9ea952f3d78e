import {createAuthorizationHeader, type ApiClient} from './ApiClient';
import type {components} from './ApiSchema';

export type ApiRecord = components['schemas']['SyncRecord'];
export type PushResult = components['schemas']['PushResult'];
export type PushResponse = components['schemas']['PushResponse'];
export type PullResponse = components['schemas']['PullResponse'];

/** A 2xx answer that is not the API's, such as the login page of a hotel's Wi-Fi. */
export class InvalidResponseError extends Error {
  override readonly name = 'InvalidResponseError';
}

/** `results` has one entry for each of `records`, in the same order. */
export async function pushRecords(
  apiClient: ApiClient,
  token: string,
  records: ApiRecord[],
): Promise<PushResponse> {
  const {data} = await apiClient.post<PushResponse | null>(
    '/sync/push',
    {records},
    {headers: createAuthorizationHeader(token)},
  );
  if (data?.results?.length !== records.length) {
    throw new InvalidResponseError(`push response must have ${records.length} results`);
  }
  return data;
}

/** `since` is null for the first page. */
export async function pullRecords(
  apiClient: ApiClient,
  token: string,
  params: {since: string | null; limit: number},
): Promise<PullResponse> {
  const {data} = await apiClient.get<PullResponse | null>('/sync/pull', {
    params,
    headers: createAuthorizationHeader(token),
  });
  if (!Array.isArray(data?.records)) {
    throw new InvalidResponseError('pull response must have a records array');
  }
  return data;
}
