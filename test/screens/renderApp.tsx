import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { View } from 'react-native';

import { simulateAbsence } from '../../dev/stand-ins/simulatedPhone';
import { AppProviders } from '../../src/components/shell/AppProviders';
import { FakeSandboxedPage } from '../fakes/FakeSandboxedPage';
import type { TestPhone } from '../phone/testPhone';

const FAKE_VIEWS = {
  SandboxedPage: FakeSandboxedPage,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
  QrScanner: (props) => <View testID="qr-scanner" {...props} />,
};

// renderRouter enables fake timers, under which the next test's set-up would never finish.
afterEach(() => jest.useRealTimers());

/** Lets pending promises and short timers finish. */
export async function flushEffects() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the whole app, with its real routes, on `phone`, and navigates to `path`. */
export async function renderApp(phone: TestPhone, path?: string) {
  const platform = { ...phone.platform, views: FAKE_VIEWS };
  renderRouter('./src/app', {
    wrapper: ({ children }) => <AppProviders platform={platform}>{children}</AppProviders>,
  });
  await screen.findAllByRole('button');
  await flushEffects();
  if (path) act(() => router.navigate(path));
  await flushEffects();
}

/** Presses the control labelled `name` once it exists and is enabled. */
export async function pressControl(role: string, name: string | RegExp) {
  // Unlike findByRole, this ignores the text inside a control and is fast on a whole app's tree.
  const control = await waitFor(() => {
    const controls = screen.getAllByLabelText(name).filter(({ props }) => props.role === role);
    expect(controls.length).toBe(1);
    expect(controls[0]).toBeEnabled();
    return controls[0];
  });
  fireEvent.press(control, { nativeEvent: {} });
  await flushEffects();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushEffects();
}

export async function scanCode(text: string) {
  fireEvent(await screen.findByTestId('qr-scanner'), 'scan', text);
  await flushEffects();
}

export async function leaveApp(phone: TestPhone, durationSeconds: number) {
  await act(async () => simulateAbsence(phone.device, durationSeconds * 1000));
  await flushEffects();
}
