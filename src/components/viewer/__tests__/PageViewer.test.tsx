import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  FAKE_PDF_PASSWORD,
  FakeSandboxedPage,
  getDeliveredFiles,
} from '../../../../test/fakes/FakeSandboxedPage';
import { PlatformContext } from '../../../contexts/PlatformContext';
import { encodeUtf8 } from '../../../utils/bytes';
import { MAX_AUTOMATIC_RESTARTS, PageViewer } from '../PageViewer';

function createFile(mimeType, text) {
  const bytes = encodeUtf8(text);
  return { mimeType, sizeBytes: bytes.length, readChunks: () => [bytes] };
}

const photo = createFile('image/jpeg', 'photo');
const twoPagePdf = createFile('application/pdf', '/Type /Page /Type /Page');
const protectedPdf = createFile('application/pdf', '/Encrypt /Type /Page /Type /Page');
const tamperedPhoto = {
  ...photo,
  *readChunks() {
    yield* photo.readChunks();
    throw new Error('Authentication tag mismatch');
  },
};

async function renderViewer(files, props = {}) {
  render(
    <PlatformContext value={{ views: { SandboxedPage: FakeSandboxedPage } }}>
      <PageViewer files={files} title="Last will" {...props} />
    </PlatformContext>,
  );
  if (files.length > 0) await screen.findByText(/^1 of/);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} });
}

function submitPassword(password) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  pressButton('Open PDF');
}

async function crashPage(crashCount) {
  for (let index = 0; index < crashCount; index++) {
    await screen.findByText('1 of 1');
    fireEvent(screen.getByLabelText('Pages of Last will'), 'crash');
  }
}

describe('pages', () => {
  test('delivers the bytes of each file', async () => {
    await renderViewer([photo, twoPagePdf]);
    expect(getDeliveredFiles()).toEqual([...photo.readChunks(), ...twoPagePdf.readChunks()]);
  });

  test('moves through the pages of all files with the controls', async () => {
    await renderViewer([photo, twoPagePdf]);
    expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
    pressButton('Next page');
    pressButton('Next page');
    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
    pressButton('Previous page');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('has no controls for a single page', async () => {
    await renderViewer([photo]);
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('says when there are no files', async () => {
    await renderViewer([]);
    expect(screen.getByText('This document has no pages')).toBeOnTheScreen();
  });
});

describe('a protected PDF', () => {
  test('shows the hint under the prompt', async () => {
    await renderViewer([protectedPdf], { passwordHint: 'Look in the notes.' });
    expect(screen.getByText('Look in the notes.')).toBeOnTheScreen();
  });

  test('reports an incorrect password and keeps the typed text', async () => {
    await renderViewer([protectedPdf]);
    submitPassword('incorrect');
    expect(screen.getByRole('alert')).toHaveTextContent(/That password is not right/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
  });

  test('announces an incorrect password to screen readers', async () => {
    await renderViewer([protectedPdf]);
    AccessibilityInfo.announceForAccessibility.mockClear();
    submitPassword('incorrect');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('That password is not right'),
    );
  });

  test('opens with the correct password', async () => {
    await renderViewer([photo, protectedPdf]);
    pressButton('Next page');
    submitPassword(FAKE_PDF_PASSWORD);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});

describe('a file that cannot be shown', () => {
  test('is reported on its own page only', async () => {
    await renderViewer([tamperedPhoto, photo]);
    expect(screen.getByText('This page is damaged')).toBeOnTheScreen();
    pressButton('Next page');
    expect(screen.queryByText('This page is damaged')).toBeNull();
  });

  test('is replaced by file index, not page index', async () => {
    const onReplaceFile = jest.fn();
    await renderViewer([twoPagePdf, tamperedPhoto], { onReplaceFile });
    pressButton('Next page');
    pressButton('Next page');
    pressButton('Replace this page');
    expect(onReplaceFile).toHaveBeenCalledWith(1);
  });

  test('has no replace button without onReplaceFile', async () => {
    await renderViewer([tamperedPhoto]);
    expect(screen.queryByRole('button', { name: 'Replace this page' })).toBeNull();
  });

  test('suggests an export if its type is unsupported', async () => {
    await renderViewer([createFile('text/plain', 'text')]);
    expect(screen.getByText('Export the document to open it in another app.')).toBeOnTheScreen();
  });
});

describe('a crash', () => {
  test('restarts the page', async () => {
    await renderViewer([photo]);
    await crashPage(MAX_AUTOMATIC_RESTARTS);
    expect(screen.getByLabelText('Opening the page')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('waits for "Try again" after the last automatic restart', async () => {
    await renderViewer([photo]);
    await crashPage(MAX_AUTOMATIC_RESTARTS + 1);
    expect(screen.queryByLabelText('Pages of Last will')).toBeNull();
    pressButton('Try again');
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });
});
