import {ApiError, type ApiClient} from '../../App/Services/ApiClient';
import type {FakePhone} from './FakePhone';

/** Makes every request fail without a response while `phone` is offline. */
export function connectOfflineSwitch(apiClient: ApiClient, phone: FakePhone): ApiClient {
  apiClient.interceptors.request.use(config => {
    if (!phone.isOnline) {
      throw new ApiError(null);
    }
    return config;
  });
  return apiClient;
}
