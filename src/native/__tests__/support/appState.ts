import { AppState } from 'react-native';

export function enterBackground() {
  AppState.currentState = 'background';
}

/** Notifies the latest subscriber. */
export function enterForeground() {
  AppState.currentState = 'active';
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  emitState('active');
}
