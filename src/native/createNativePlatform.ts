import Constants from 'expo-constants';
import { Platform as ReactNativePlatform } from 'react-native';

import { getAppStoreModule, getPlayModule } from '../../modules/store-billing';
import { createHttpClient } from '../api/httpClient';
import { createServerApis } from '../api/serverApis';
import { createDatabase } from '../db/database';
import type { Platform } from '../platform';
import { authenticator } from './authenticator';
import { createAppStoreBilling } from './billing/appStoreBilling';
import { createPlayBilling } from './billing/playBilling';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { exporter } from './exporter';
import { fileStore } from './fileStore';
import { imageConverter } from './imageConverter';
import { keyStore } from './keyStore';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { printer } from './printer';
import { QrScanner } from './QrScanner';
import { SandboxedPage } from './SandboxedPage';
import { createSqliteConnection } from './sqliteConnection';

/** Call it once, while the entry point is evaluated and after installGlobals has been imported. */
export function createNativePlatform(serverUrl: string): Platform {
  return {
    ...createServerApis(createHttpClient(serverUrl)),
    appVersion: Constants.expoConfig?.version ?? '',
    authenticator,
    billing:
      ReactNativePlatform.OS === 'ios'
        ? createAppStoreBilling(getAppStoreModule())
        : createPlayBilling(getPlayModule(), { crypto, keyStore, lifecycle }),
    clipboard,
    clock,
    crypto,
    database: createDatabase(createSqliteConnection()),
    display,
    exporter,
    files: fileStore,
    imageConverter,
    keyStore,
    lifecycle,
    network,
    notifier: createNotifier(),
    permissions,
    pickers,
    printer,
    views: { DatePicker, QrScanner, SandboxedPage },
  };
}
