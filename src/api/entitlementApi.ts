import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { EntitlementApi } from '../platform/billing';

const verifiedPurchaseSchema = z.object({
  tier: z.enum(['free', 'annual', 'lifetime']),
  expiresAt: z.iso.datetime().nullable(),
});

export function createEntitlementApi(httpClient: AxiosInstance): EntitlementApi {
  return {
    async verifyReceipt(receipt) {
      const response = await httpClient.post<unknown>('/entitlements/verify', { receipt });
      return verifiedPurchaseSchema.parse(response.data);
    },
  };
}
