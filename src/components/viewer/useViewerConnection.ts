import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { SandboxedPageHandle } from '../../platform/views';
import type { ByteSource } from '../../utils/streams';
import { readChunkReplies } from './chunkReader';
import { parsePageMessage, type ChunkReply, type HostMessage, type ViewerStatus } from './protocol';

export type ViewerFile = ByteSource & { mimeType: string };

interface ViewerConnection {
  pageRef: RefObject<SandboxedPageHandle | null>;
  /** True once the page's script has started. */
  isReady: boolean;
  status: ViewerStatus | null;
  sendMessage(message: HostMessage): void;
  handleMessage(json: string): void;
}

/** The host's side of the protocol, for the lifetime of one sandboxed page. */
export function useViewerConnection(files: readonly ViewerFile[]): ViewerConnection {
  const { viewerCanvas, paper, shadow } = useTheme().colors;
  const pageRef = useRef<SandboxedPageHandle>(null);
  const transferRef = useRef<AsyncGenerator<ChunkReply, void>>(null);
  const [isReady, setIsReady] = useState(false);
  const [status, setStatus] = useState<ViewerStatus | null>(null);

  const sendMessage = useCallback((message: HostMessage) => {
    pageRef.current?.postMessage(JSON.stringify(message));
  }, []);

  const closeTransfer = useCallback(() => {
    void transferRef.current?.return();
    transferRef.current = null;
  }, []);

  useEffect(() => closeTransfer, [closeTransfer]);

  useEffect(() => {
    if (isReady) sendMessage({ type: 'setColors', colors: { viewerCanvas, paper, shadow } });
  }, [isReady, sendMessage, viewerCanvas, paper, shadow]);

  async function sendNextChunk(): Promise<void> {
    const transfer = transferRef.current;
    const result = await transfer?.next();
    if (result?.value && transfer === transferRef.current) sendMessage(result.value);
  }

  function startTransfer(fileIndex: number): void {
    const file = files[fileIndex];
    if (!file) return;
    closeTransfer();
    transferRef.current = readChunkReplies(file);
    void sendNextChunk();
  }

  function handleMessage(json: string): void {
    const message = parsePageMessage(json);
    switch (message?.type) {
      case 'ready':
        setIsReady(true);
        sendMessage({
          type: 'open',
          files: files.map(({ mimeType, sizeBytes }) => ({ mimeType, sizeBytes })),
        });
        break;
      case 'readFirstChunk':
        startTransfer(message.fileIndex);
        break;
      case 'readNextChunk':
        void sendNextChunk();
        break;
      case 'status':
        if (message.status.fileIndex < files.length) setStatus(message.status);
        break;
    }
  }

  return { pageRef, isReady, status, sendMessage, handleMessage };
}
