import type { FileMetadata } from '../src/components/viewer/protocol';
import type { DecodersByMimeType } from './decoder';
import { FileSource } from './FileSource';
import { addDoubleTapListeners, addPinchListeners } from './gestures';
import { connectToHost, sendMessage } from './host';
import { PageList } from './PageList';
import { RenderQueue } from './RenderQueue';
import { addResizeListener, scroller } from './viewport';

/** iOS 16 has no `scrollend` event. */
const SCROLL_END_DELAY_MS = 100;

interface OpenDocument {
  goToPage(pageIndex: number): void;
  submitPassword(fileIndex: number, password: string): void;
}

function openDocument(fileList: FileMetadata[], decoders: DecodersByMimeType): OpenDocument {
  const files = fileList.map(
    (metadata, index) => new FileSource(index, metadata, decoders.get(metadata.mimeType)),
  );
  const pageList = new PageList(files);
  const renderQueue = new RenderQueue(files, pageList, reportStatus);
  let reportedJson: string | undefined;
  let scrollEndTimer: number | undefined;

  function reportStatus(): void {
    const status = pageList.getStatus();
    const json = JSON.stringify(status);
    if (status && json !== reportedJson) sendMessage({ type: 'status', status });
    reportedJson = json;
  }

  function updateView(): void {
    reportStatus();
    void renderQueue.run();
  }

  function setScrolling(isScrolling: boolean): void {
    renderQueue.isScrolling = isScrolling;
    updateView();
  }

  scroller.addEventListener('scroll', () => {
    setScrolling(true);
    clearTimeout(scrollEndTimer);
    scrollEndTimer = window.setTimeout(() => setScrolling(false), SCROLL_END_DELAY_MS);
  });
  addResizeListener(updateView);
  addPinchListeners(updateView);
  addDoubleTapListeners(updateView);
  updateView();

  return {
    goToPage(pageIndex) {
      pageList.goToPage(pageIndex);
      updateView();
    },
    submitPassword(fileIndex, password) {
      const page = pageList.pages.find(({ file }) => file.index === fileIndex);
      if (page?.state !== 'passwordRequired' && page?.state !== 'passwordIncorrect') return;
      page.file.password = password;
      page.setState('passwordSubmitted');
      updateView();
    },
  };
}

export function startViewer(decoders: DecodersByMimeType): void {
  let openedDocument: OpenDocument | undefined;

  connectToHost((command) => {
    switch (command.type) {
      case 'open':
        openedDocument ??= openDocument(command.files, decoders);
        break;
      case 'setColors':
        for (const [name, color] of Object.entries(command.colors)) {
          document.documentElement.style.setProperty(`--${name}`, color);
        }
        break;
      case 'goToPage':
        openedDocument?.goToPage(command.pageIndex);
        break;
      case 'submitPassword':
        openedDocument?.submitPassword(command.fileIndex, command.password);
        break;
    }
  });
}
