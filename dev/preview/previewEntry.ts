import './installBrowserGlobals';

import { enableScreens } from 'react-native-screens';

import { QrScanner } from '../../src/native/QrScanner';
import type { Platform } from '../../src/platform';
import { registerApp } from '../../src/registerApp';
import { prepareApp } from '../../src/services/prepareApp';
import { createLargeVault, createSampleVault } from '../sample/sampleVault';
import { getDevServerUrl } from '../serverUrl';
import { createSimulatedPlatform } from '../stand-ins/simulatedPlatform';
import { browserCrypto } from './browserCrypto';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  chooseFiles,
  createBrowserImageConverter,
  createBrowserPrinter,
  downloadFile,
} from './browserTransfer';
import { mountControls } from './controls';
import { IframePage } from './IframePage';
import { openInstall, type Install } from './install';
import { applyTextScale } from './textScale';

/** Runs before the app starts, so that no screen sees the sample half loaded. */
async function loadRequestedSample(install: Install, platform: Platform): Promise<void> {
  const sampleName = sessionStorage.getItem('sampleToLoad');
  if (sampleName === null) return;
  sessionStorage.removeItem('sampleToLoad');
  const createVault = sampleName === 'large' ? createLargeVault : createSampleVault;
  document.getElementById('root')?.append('Loading sample data…');
  await prepareApp(platform);
  await install.runBatch(() => createVault(platform)).catch(reportError);
}

async function startPreview(): Promise<void> {
  const install = await openInstall();
  const { phone, files, database } = install;
  // The browser tests serve an exported preview and the API from one origin.
  const serverUrl = __DEV__ ? getDevServerUrl(location.hostname) : location.origin;
  const platform: Platform = {
    ...createSimulatedPlatform(phone, {
      files,
      database,
      serverUrl,
      chooseFiles,
      receiveFile: downloadFile,
      crypto: browserCrypto,
      imageConverter: createBrowserImageConverter(files),
      printer: createBrowserPrinter(files, serverUrl),
      views: { SandboxedPage: IframePage, DatePicker: BrowserDatePicker, QrScanner },
    }),
    clipboard: { getText: () => navigator.clipboard.readText() },
  };
  document.addEventListener('visibilitychange', () =>
    phone.setState({ lifecycleState: document.hidden ? 'background' : 'active' }),
  );

  await loadRequestedSample(install, platform);
  applyTextScale();
  // Detaches inactive tabs, as a phone does by default.
  enableScreens();
  registerApp(platform);
  mountControls(install);
}

void startPreview();
