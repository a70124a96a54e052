import type { AxiosInstance } from 'axios';

import type { Platform } from '../platform';
import { createBackupApi } from './backupApi';
import { createEntitlementApi } from './entitlementApi';

export function createServerApis(
  httpClient: AxiosInstance,
): Pick<Platform, 'backupApi' | 'entitlementApi'> {
  return {
    backupApi: createBackupApi(httpClient),
    entitlementApi: createEntitlementApi(httpClient),
  };
}
