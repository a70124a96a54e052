import type { ComponentType, Ref } from 'react';

export interface SandboxedPageHandle {
  /** Delivers `message` to the page as the `data` of a `message` event. */
  postMessage(message: string): void;
}

/** A page that fills its parent and replies with `window.ReactNativeWebView.postMessage`. */
export interface SandboxedPageProps {
  ref: Ref<SandboxedPageHandle>;
  html: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** Called when the system ends the page's process. The parent remounts the view. */
  onCrash(): void;
}

/** Mounted below a date field while it is open: inline on iOS, a dialog on Android. */
export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  value: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: string): void;
  onClose(): void;
}

/** A camera view that fills its parent. It reports a visible code repeatedly. */
export interface QrScannerProps {
  isTorchOn: boolean;
  onScan(text: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface PlatformViews {
  SandboxedPage: ComponentType<SandboxedPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
