import type { PermissionName } from '../../src/platform/device';
import { DEFAULT_AVAILABLE_BYTES } from '../stand-ins/memoryFileStore';
import { simulateAbsence, type PhoneStore } from '../stand-ins/simulatedPhone';
import { createButton, createCheckbox, createSelect, mountPanel } from './controlElements';
import { getStoreAccount, type Install } from './install';
import { getTextScale } from './textScale';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERMISSION_NAMES: PermissionName[] = ['camera', 'photos', 'notifications'];

/** Never resolves, so that the control that called it stays disabled until the page has gone. */
function restartApp(): Promise<never> {
  return new Promise(() => location.assign('/'));
}

function restartWithSetting(name: string, value: string): Promise<never> {
  sessionStorage.setItem(name, value);
  return restartApp();
}

function createInstallControls(install: Install): HTMLElement[] {
  return [
    createSelect(
      'Install',
      { first: 'First phone', second: 'Second phone' },
      install.name,
      (name) => restartWithSetting('install', name),
    ),
    createButton('Load the sample vault', () => restartWithSetting('sampleToLoad', 'small')),
    createButton('Load 2,000 documents', () => restartWithSetting('sampleToLoad', 'large')),
    createButton('Lose the keys', () => {
      install.phone.setState({ secrets: {} });
      return restartApp();
    }),
    createButton('Uninstall and reinstall', () => install.eraseData().then(restartApp)),
  ];
}

function createPermissionControl(phone: PhoneStore, name: PermissionName): HTMLElement {
  return createCheckbox(
    `Deny ${name}`,
    phone.getState().deniedPermissions.includes(name),
    (isDenied) => {
      const otherNames = phone
        .getState()
        .deniedPermissions.filter((deniedName) => deniedName !== name);
      phone.setState({ deniedPermissions: isDenied ? [...otherNames, name] : otherNames });
      simulateAbsence(phone, 0);
    },
  );
}

function createPhoneControls({ phone, files }: Install): HTMLElement[] {
  const state = phone.getState();
  return [
    createSelect(
      'Screen lock',
      { faceId: 'Face ID', biometrics: 'Fingerprint', passcode: 'Passcode only', none: 'None' },
      state.unlockMethod,
      (unlockMethod) => {
        phone.setState({ unlockMethod });
        simulateAbsence(phone, 0);
      },
    ),
    createSelect(
      'Biometrics',
      { success: 'Accept', cancelled: 'Cancel', failed: 'Refuse' },
      state.authenticationResult,
      (authenticationResult) => phone.setState({ authenticationResult }),
    ),
    createSelect(
      'Text size',
      { 1: '100%', 1.5: '150%', 2: '200%' },
      String(getTextScale()),
      (scale) => restartWithSetting('textScale', scale),
    ),
    ...PERMISSION_NAMES.map((name) => createPermissionControl(phone, name)),
    createCheckbox('Offline', !state.isOnline, (isOffline) =>
      phone.setState({ isOnline: !isOffline }),
    ),
    createCheckbox('Fill the disk', false, (isFull) => {
      files.availableBytes = isFull ? 0 : DEFAULT_AVAILABLE_BYTES;
    }),
  ];
}

function createTimeControls({ phone }: Install): HTMLElement[] {
  function setClockOffset(clockOffsetMs: number): void {
    phone.setState({ clockOffsetMs });
    simulateAbsence(phone, 0);
  }

  return [
    createButton('Leave the app for 61 seconds', () => simulateAbsence(phone, 61_000)),
    ...[30, 366].map((dayCount) =>
      createButton(`Move the clock ${dayCount} days on`, () =>
        setClockOffset(phone.getState().clockOffsetMs + dayCount * DAY_MS),
      ),
    ),
    createButton('Reset the clock', () => setClockOffset(0)),
    createButton('Tap the next reminder', () => {
      const [notification] = [...phone.getState().notifications].sort(
        (first, second) => first.timestamp - second.timestamp,
      );
      if (notification) phone.setState({ pressedNotification: { id: notification.id } });
    }),
  ];
}

function createStoreControls({ phone }: Install): HTMLElement[] {
  const state = phone.getState();
  const accounts = {
    [getStoreAccount('first')]: 'The owner’s',
    [getStoreAccount('second')]: 'A relative’s',
  };
  return [
    createSelect('Store account', accounts, state.storeAccount, (storeAccount) =>
      phone.setState({ storeAccount }),
    ),
    createSelect(
      'Purchases',
      { purchased: 'Succeed', cancelled: 'Cancel', pending: 'Stay pending', failed: 'Fail' },
      state.purchaseStatus,
      (purchaseStatus) => phone.setState({ purchaseStatus }),
    ),
  ];
}

export function mountControls(install: Install): void {
  mountPanel({
    App: createInstallControls(install),
    Phone: createPhoneControls(install),
    Time: createTimeControls(install),
    Store: createStoreControls(install),
  });
}
