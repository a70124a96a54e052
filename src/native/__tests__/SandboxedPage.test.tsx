import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SandboxedPage } from '../SandboxedPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage() {
  const props = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  const postMessage = jest.fn();
  render(<SandboxedPage html="<p></p>" accessibilityLabel="Will" {...props} />, {
    createNodeMock: () => ({ postMessage }),
  });
  return { ...props, postMessage, webView: screen.getByLabelText('Will') };
}

test('sends a message to the page', () => {
  const { ref, postMessage } = renderPage();
  ref.current.postMessage('chunk');
  expect(postMessage).toHaveBeenCalledWith('chunk');
});

test('receives a message from the page', () => {
  const { webView, onMessage } = renderPage();
  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['about:blank', true],
  ['https://example.invalid/', false],
  ['file:///data/hearthfile.db', false],
  ['tel:123', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  expect(renderPage().webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('whitelists every origin, so that the library opens no URL in the browser', () => {
  expect(renderPage().webView.props.originWhitelist).toEqual(['*']);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a crash',
  (eventName) => {
    const { webView, onCrash } = renderPage();
    fireEvent(webView, eventName);
    expect(onCrash).toHaveBeenCalledTimes(1);
  },
);
