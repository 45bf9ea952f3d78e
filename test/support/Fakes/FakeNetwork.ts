import {ApiError, createApiClient} from '../../../App/Services/ApiClient';
import type {Services} from '../../../App/Services/Services';

export function createUnreachableNetwork(): Pick<
  Services,
  'apiClient' | 'liveChannel' | 'mediaTransfer'
> {
  const failRequest = () => Promise.reject(new ApiError(null));
  const apiClient = createApiClient('http://127.0.0.1');
  apiClient.defaults.adapter = failRequest;
  return {
    apiClient,
    liveChannel: {connect: () => () => undefined},
    mediaTransfer: {uploadFile: failRequest, downloadFile: failRequest},
  };
}
