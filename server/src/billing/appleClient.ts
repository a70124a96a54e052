import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { Response as NodeFetchResponse } from 'node-fetch';

import type { AppleConfig } from '../config/config';

/** App Review and TestFlight use Sandbox. The library checks no signature in other environments. */
const ENVIRONMENTS = [
  { environment: Environment.PRODUCTION, apiUrl: 'https://api.storekit.apple.com' },
  { environment: Environment.SANDBOX, apiUrl: 'https://api.storekit-sandbox.apple.com' },
];

/**
 * Online checks require certificates to be valid today, which rejects the JWS of an old purchase.
 * Without them, certificates must be valid on the date of signing.
 */
const ENABLE_ONLINE_CHECKS = false;

export interface AppleClient {
  environment: Environment;
  signedData: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

/** Returns one client for each accepted environment. */
export function createAppleClients(
  config: AppleConfig,
  fetchImplementation: typeof fetch,
): AppleClient[] {
  const { rootCertificates, bundleId, appId, privateKey, keyId, issuerId } = config;

  return ENVIRONMENTS.map(({ environment, apiUrl }) => {
    // The library's default transport has no timeout.
    class ApiClient extends AppStoreServerAPIClient {
      protected override async makeFetchRequest(
        path: string,
        query: URLSearchParams,
        method: string,
        body: string | undefined,
        headers: Record<string, string>,
      ): Promise<NodeFetchResponse> {
        const response = await fetchImplementation(`${apiUrl}${path}?${query}`, {
          method,
          body,
          headers,
        });
        return new NodeFetchResponse(await response.text(), { status: response.status });
      }
    }

    return {
      environment,
      signedData: new SignedDataVerifier(
        rootCertificates,
        ENABLE_ONLINE_CHECKS,
        environment,
        bundleId,
        appId,
      ),
      api: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
    };
  });
}
