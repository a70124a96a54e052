import { AppState } from 'react-native';

import { lifecycle } from '../lifecycle';

test('reports only the three lifecycle states', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach(emitState);
  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});
