import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '../../src/platform';
import type { PurchaseResult } from '../../src/platform/billing';
import type {
  AuthenticationResult,
  LifecycleState,
  Notifier,
  PermissionName,
  ScheduledNotification,
  UnlockMethod,
  Unsubscribe,
} from '../../src/platform/device';
import type { KeyStore } from '../../src/platform/storage';

/** Everything about a phone that the preview's controls and the tests can set or inspect. */
export interface PhoneState {
  unlockMethod: UnlockMethod;
  authenticationResult: AuthenticationResult;
  deniedPermissions: PermissionName[];
  requestedPermissions: PermissionName[];
  isOnline: boolean;
  /** Added to the date, as when the user changes the clock. */
  clockOffsetMs: number;
  /** Added to the monotonic clock. */
  elapsedOffsetMs: number;
  lifecycleState: LifecycleState;
  secrets: Record<string, string>;
  notifications: ScheduledNotification[];
  pressedNotification: { id: string } | null;
  isCaptureBlocked: boolean;
  keepAwakeCount: number;
  clipboardText: string;
  /** The test login: the store account that the development server accepts. */
  storeAccount: string;
  receipts: string[];
  purchaseStatus: PurchaseResult['status'] | 'failed';
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(initialState: Partial<PhoneState> = {}): PhoneStore {
  return createStore<PhoneState>(() => ({
    unlockMethod: 'faceId',
    authenticationResult: 'success',
    deniedPermissions: [],
    requestedPermissions: [],
    isOnline: true,
    clockOffsetMs: 0,
    elapsedOffsetMs: 0,
    lifecycleState: 'active',
    secrets: {},
    notifications: [],
    pressedNotification: null,
    isCaptureBlocked: false,
    keepAwakeCount: 0,
    clipboardText: '',
    storeAccount: 'owner',
    receipts: [],
    purchaseStatus: 'purchased',
    ...initialState,
  }));
}

/** Sends the app to the background and brings it back `durationMs` later. */
export function simulateAbsence(phone: PhoneStore, durationMs: number): void {
  phone.setState({ lifecycleState: 'background' });
  phone.setState((state) => ({
    clockOffsetMs: state.clockOffsetMs + durationMs,
    elapsedOffsetMs: state.elapsedOffsetMs + durationMs,
  }));
  phone.setState({ lifecycleState: 'active' });
}

export function subscribeToField<Field extends keyof PhoneState>(
  phone: PhoneStore,
  field: Field,
  listener: (value: PhoneState[Field]) => void,
): Unsubscribe {
  return phone.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}

function createKeyStore({ getState, setState }: PhoneStore): KeyStore {
  return {
    getSecret: async (keyRef) => getState().secrets[keyRef] ?? null,
    setSecret: async (keyRef, secret) =>
      setState({ secrets: { ...getState().secrets, [keyRef]: secret } }),
    async deleteSecret(keyRef) {
      const remainingEntries = Object.entries(getState().secrets).filter(
        ([name]) => name !== keyRef,
      );
      setState({ secrets: Object.fromEntries(remainingEntries) });
    },
  };
}

function createNotifier(phone: PhoneStore): Notifier {
  const { getState, setState } = phone;
  return {
    listScheduledIds: async () => getState().notifications.map(({ id }) => id),
    scheduleNotification: async (notification) =>
      setState({ notifications: [...getState().notifications, notification] }),
    cancelNotification: async (id) =>
      setState({
        notifications: getState().notifications.filter((notification) => notification.id !== id),
      }),
    subscribeToPresses: (listener) =>
      subscribeToField(
        phone,
        'pressedNotification',
        (notification) => notification && listener(notification.id),
      ),
  };
}

type DeviceStandIns = Pick<
  Platform,
  | 'authenticator'
  | 'clipboard'
  | 'clock'
  | 'display'
  | 'keyStore'
  | 'lifecycle'
  | 'network'
  | 'notifier'
  | 'permissions'
>;

export function createDeviceStandIns(phone: PhoneStore): DeviceStandIns {
  const { getState, setState } = phone;
  return {
    authenticator: {
      getUnlockMethod: async () => getState().unlockMethod,
      async authenticate() {
        const { unlockMethod, authenticationResult } = getState();
        return unlockMethod === 'none' ? 'noPasscode' : authenticationResult;
      },
    },
    clipboard: { getText: async () => getState().clipboardText },
    clock: {
      getNow: () => new Date(Date.now() + getState().clockOffsetMs),
      getElapsedMilliseconds: () => Date.now() + getState().elapsedOffsetMs,
    },
    display: {
      blockCapture: async () => setState({ isCaptureBlocked: true }),
      keepAwake() {
        setState({ keepAwakeCount: getState().keepAwakeCount + 1 });
        return () => setState({ keepAwakeCount: getState().keepAwakeCount - 1 });
      },
      playHaptic: () => undefined,
    },
    keyStore: createKeyStore(phone),
    lifecycle: { subscribe: (listener) => subscribeToField(phone, 'lifecycleState', listener) },
    network: {
      isOnline: async () => getState().isOnline,
      subscribe: (listener) => subscribeToField(phone, 'isOnline', listener),
    },
    notifier: createNotifier(phone),
    permissions: {
      isGranted: async (name) => !getState().deniedPermissions.includes(name),
      async requestPermission(name) {
        setState({ requestedPermissions: [...getState().requestedPermissions, name] });
        return !getState().deniedPermissions.includes(name);
      },
      /** Acts as a user who allows everything and comes back. */
      async openAppSettings() {
        setState({ deniedPermissions: [] });
        simulateAbsence(phone, 0);
      },
    },
  };
}
