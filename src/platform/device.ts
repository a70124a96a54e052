export type Unsubscribe = () => void;

/** `none` means that the phone has no screen lock. */
export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface Authenticator {
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the biometric prompt, with the passcode as its fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface Clock {
  getNow(): Date;
  /** A monotonic clock that counts sleep and ignores changes to the date. */
  getElapsedMilliseconds(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'photos' | 'notifications';

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt where the system still allows it. Resolves to true when granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Unix time in milliseconds; must be in the future. */
  timestamp: number;
}

export interface Notifier {
  listScheduledIds(): Promise<string[]>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports each pressed notification once, including the one that launched the app. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
}

export interface Display {
  /** Hides the app from screenshots and the app switcher. Call it after the first render. */
  blockCapture(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  playHaptic(kind: 'success' | 'error'): void;
}

export interface Clipboard {
  getText(): Promise<string>;
}
