import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type {
  ChunkReply,
  FileMetadata,
  HostMessage,
  PageMessage,
  PageState,
} from '../../src/components/viewer/protocol';
import { isPageMimeType } from '../../src/domain/pages';
import type { SandboxedPageProps } from '../../src/platform/views';
import { concatBytes, decodeBase64, decodeUtf8 } from '../../src/utils/bytes';

/** Opens any file that contains `/Encrypt`. */
export const FAKE_PDF_PASSWORD = 'open sesame';

interface FakeFile {
  state: PageState;
  pageCount: number;
}

let deliveredFiles: (Uint8Array | null)[] = [];

/** Returns the files that the latest page has received so far; null for one that failed to read. */
export function getDeliveredFiles() {
  return deliveredFiles;
}

function inspectFile({ mimeType }: FileMetadata, bytes: Uint8Array | null): FakeFile {
  if (!isPageMimeType(mimeType)) return { state: 'unsupported', pageCount: 1 };
  if (!bytes) return { state: 'damaged', pageCount: 1 };
  const text = decodeUtf8(bytes);
  return {
    state: text.includes('/Encrypt') ? 'passwordRequired' : 'rendered',
    pageCount: text.match(/\/Type\s*\/Page\b/g)?.length ?? 1,
  };
}

function createFakePage(sendMessage: (message: PageMessage) => void) {
  const files: FakeFile[] = [];
  let pageIndex = 0;
  let resolveChunkRequest: (reply: ChunkReply) => void;

  function requestChunk(request: PageMessage) {
    return new Promise<ChunkReply>((resolve) => {
      resolveChunkRequest = resolve;
      sendMessage(request);
    });
  }

  async function readFile(fileIndex: number) {
    const chunks = [];
    let reply = await requestChunk({ type: 'readFirstChunk', fileIndex });
    while (reply.type === 'chunk') {
      chunks.push(decodeBase64(reply.base64));
      reply = await requestChunk({ type: 'readNextChunk' });
    }
    return reply.type === 'endOfFile' ? concatBytes(chunks) : null;
  }

  function reportStatus() {
    const pages = files.flatMap(({ state, pageCount }, fileIndex) =>
      Array(state === 'rendered' ? pageCount : 1).fill({ fileIndex, pageState: state }),
    );
    const status = { pageIndex, pageCount: pages.length, ...pages[pageIndex] };
    act(() => sendMessage({ type: 'status', status }));
  }

  async function openFiles(fileList: FileMetadata[]) {
    const receivedFiles: typeof deliveredFiles = [];
    deliveredFiles = receivedFiles;
    for (const [fileIndex, metadata] of fileList.entries()) {
      const bytes = await readFile(fileIndex);
      receivedFiles.push(bytes);
      files.push(inspectFile(metadata, bytes));
    }
    reportStatus();
  }

  function postMessage(json: string) {
    const message: HostMessage = JSON.parse(json);
    switch (message.type) {
      case 'open':
        void openFiles(message.files);
        break;
      case 'goToPage':
        pageIndex = message.pageIndex;
        reportStatus();
        break;
      case 'submitPassword':
        files[message.fileIndex].state =
          message.password === FAKE_PDF_PASSWORD ? 'rendered' : 'passwordIncorrect';
        reportStatus();
        break;
      case 'setColors':
        break;
      default:
        resolveChunkRequest(message);
    }
  }

  return { postMessage, reportReady: () => sendMessage({ type: 'ready' }) };
}

/**
 * Speaks the viewer's protocol and draws nothing. It reads every file, then reports its status.
 * A file has one page for each `/Type /Page` in it, or else one, and is damaged if its stream throws.
 */
export function FakeSandboxedPage({ ref, accessibilityLabel, onMessage }: SandboxedPageProps) {
  const [page] = useState(() => createFakePage((message) => onMessage(JSON.stringify(message))));
  useImperativeHandle(ref, () => page, [page]);
  useEffect(() => page.reportReady(), [page]);
  return <View aria-label={accessibilityLabel} />;
}
