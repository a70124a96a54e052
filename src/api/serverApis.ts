import type { AxiosInstance } from 'axios';

import type { Platform } from '../platform';
import { createEntitlementApi } from './entitlementApi';

export function createServerApis(httpClient: AxiosInstance): Pick<Platform, 'entitlementApi'> {
  return { entitlementApi: createEntitlementApi(httpClient) };
}
