import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { PALETTES } from '../../../constants/colors';
import { PlatformContext } from '../../../contexts/PlatformContext';
import { ThemeContext } from '../../../contexts/ThemeContext';
import { decodeBase64 } from '../../../utils/bytes';
import { MAX_MESSAGE_CHUNK_BYTES } from '../chunkReader';
import { STARTUP_TIMEOUT_MS, ViewerSurface } from '../ViewerSurface';

const VALID_STATUS = { pageIndex: 0, pageCount: 1, fileIndex: 0, pageState: 'rendered' };

function createFile(mimeType = 'image/png') {
  const sizeBytes = MAX_MESSAGE_CHUNK_BYTES + 1;
  const onClose = jest.fn();
  function* readChunks() {
    try {
      yield new Uint8Array(sizeBytes);
    } finally {
      onClose();
    }
  }
  return { mimeType, sizeBytes, readChunks, onClose };
}

/** Renders the surface with a page that sends only what the test tells it to. */
function renderSurface(files) {
  const hostMessages = [];
  const onCrash = jest.fn();

  function SandboxedPage({ ref }) {
    useImperativeHandle(ref, () => ({
      postMessage: (json) => hostMessages.push(JSON.parse(json)),
    }));
    return null;
  }

  const createTree = (colorScheme) => (
    <PlatformContext value={{ views: { SandboxedPage } }}>
      <ThemeContext value={colorScheme}>
        <ViewerSurface files={files} title="Passport" onCrash={onCrash} />
      </ThemeContext>
    </PlatformContext>
  );
  const getPageProps = () => screen.UNSAFE_getByType(SandboxedPage).props;
  const sendJson = (json) => act(async () => getPageProps().onMessage(json));
  render(createTree('light'));

  return {
    hostMessages,
    onCrash,
    getPageProps,
    sendJson,
    sendMessage: (message) => sendJson(JSON.stringify(message)),
    setColorScheme: (colorScheme) => screen.rerender(createTree(colorScheme)),
  };
}

afterEach(() => jest.useRealTimers());

test('sends one bounded chunk for each request', async () => {
  const { hostMessages, sendMessage } = renderSurface([createFile()]);
  const getChunkSizes = () => hostMessages.map(({ base64 }) => decodeBase64(base64).length);
  await sendMessage({ type: 'readFirstChunk', fileIndex: 0 });
  expect(getChunkSizes()).toEqual([MAX_MESSAGE_CHUNK_BYTES]);
  await sendMessage({ type: 'readNextChunk' });
  expect(getChunkSizes()).toEqual([MAX_MESSAGE_CHUNK_BYTES, 1]);
});

test('closes a partly read file when the page requests another', async () => {
  const file = createFile();
  const { sendMessage } = renderSurface([file, createFile()]);
  await sendMessage({ type: 'readFirstChunk', fileIndex: 0 });
  await sendMessage({ type: 'readFirstChunk', fileIndex: 1 });
  expect(file.onClose).toHaveBeenCalled();
});

test('closes a partly read file on unmount', async () => {
  const file = createFile();
  await renderSurface([file]).sendMessage({ type: 'readFirstChunk', fileIndex: 0 });
  screen.unmount();
  await waitFor(() => expect(file.onClose).toHaveBeenCalled());
});

test.each([
  '{',
  JSON.stringify({ type: 'unknown' }),
  JSON.stringify({ type: 'readFirstChunk', fileIndex: 1 }),
  JSON.stringify({ type: 'readNextChunk' }),
  JSON.stringify({ type: 'status', status: { ...VALID_STATUS, fileIndex: 1 } }),
  JSON.stringify({ type: 'status', status: { ...VALID_STATUS, pageCount: '1' } }),
])('ignores the message %s', async (json) => {
  const { hostMessages, sendJson } = renderSurface([createFile()]);
  await sendJson(json);
  expect(hostMessages).toEqual([]);
  expect(screen.getByLabelText('Opening the page')).toBeOnTheScreen();
});

test('sends the new colours when the theme changes', async () => {
  const { hostMessages, sendMessage, setColorScheme } = renderSurface([createFile()]);
  await sendMessage({ type: 'ready' });
  setColorScheme('dark');
  expect(hostMessages.at(-1).colors.viewerCanvas).toBe(PALETTES.dark.viewerCanvas);
});

test.each([
  ['image/jpeg', false],
  ['application/pdf', true],
])('a document with %s loads pdf.js: %s', (mimeType, expected) => {
  const { getPageProps } = renderSurface([createFile(), createFile(mimeType)]);
  expect(getPageProps().html.includes('Mozilla Foundation')).toBe(expected);
});

test('reports a page that does not start as crashed', () => {
  jest.useFakeTimers();
  const { onCrash } = renderSurface([createFile()]);
  jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);
  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('cancels the startup timeout once the page is ready', async () => {
  jest.useFakeTimers();
  const { onCrash, sendMessage } = renderSurface([createFile()]);
  await sendMessage({ type: 'ready' });
  jest.advanceTimersByTime(STARTUP_TIMEOUT_MS);
  expect(onCrash).not.toHaveBeenCalled();
});
