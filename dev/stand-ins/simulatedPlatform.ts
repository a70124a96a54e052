import { AxiosError } from 'axios';

import { version } from '../../package.json';
import { createHttpClient } from '../../src/api/httpClient';
import { createServerApis } from '../../src/api/serverApis';
import type { Platform } from '../../src/platform';
import type { MemoryFileStore } from './memoryFileStore';
import { createSimulatedBilling } from './simulatedBilling';
import { createDeviceStandIns, type PhoneStore } from './simulatedPhone';
import {
  createSimulatedExporter,
  createSimulatedPickers,
  type ChooseFiles,
  type NamedBytes,
} from './simulatedTransfer';

/** What differs between the browser and Node. */
interface Environment extends Pick<
  Platform,
  'crypto' | 'database' | 'imageConverter' | 'printer' | 'views'
> {
  files: MemoryFileStore;
  serverUrl: string;
  chooseFiles: ChooseFiles;
  receiveFile(file: NamedBytes): void;
}

export function createSimulatedPlatform(
  phone: PhoneStore,
  { serverUrl, chooseFiles, receiveFile, ...members }: Environment,
): Platform {
  const httpClient = createHttpClient(serverUrl);
  httpClient.interceptors.request.use((request) => {
    if (!phone.getState().isOnline)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return request;
  });

  return {
    ...members,
    ...createDeviceStandIns(phone),
    ...createServerApis(httpClient),
    appVersion: version,
    billing: createSimulatedBilling(phone),
    exporter: createSimulatedExporter(members.files, receiveFile),
    pickers: createSimulatedPickers(members.files, chooseFiles),
  };
}
