import type { BackupApi } from './backup';
import type { Billing, EntitlementApi } from './billing';
import type { CryptoProvider } from './crypto';
import type { Database } from './database';
import type {
  Authenticator,
  Clipboard,
  Clock,
  Display,
  Lifecycle,
  Network,
  Notifier,
  Permissions,
} from './device';
import type { FileStore, KeyStore } from './storage';
import type { Exporter, ImageConverter, Pickers, Printer } from './transfer';
import type { PlatformViews } from './views';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface Platform {
  appVersion: string;
  authenticator: Authenticator;
  backupApi: BackupApi;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  database: Database;
  display: Display;
  entitlementApi: EntitlementApi;
  exporter: Exporter;
  files: FileStore;
  imageConverter: ImageConverter;
  keyStore: KeyStore;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  pickers: Pickers;
  printer: Printer;
  views: PlatformViews;
}
