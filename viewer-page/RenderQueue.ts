import type { PageState } from '../src/components/viewer/protocol';
import { PasswordError } from './decoder';
import { UnsupportedFileError, type FileSource } from './FileSource';
import { TransferCancelledError } from './host';
import type { PageList } from './PageList';
import type { PageView } from './PageView';
import { isPreviewingZoom, scroller } from './viewport';

function getFailureState(error: unknown, file: FileSource): PageState {
  if (error instanceof UnsupportedFileError) return 'unsupported';
  if (!(error instanceof PasswordError)) return 'damaged';
  return file.password === undefined ? 'passwordRequired' : 'passwordIncorrect';
}

/** Renders one page at a time in order of priority, and releases what is far from the view. */
export class RenderQueue {
  /** Detail layers wait for scrolling to end, because they would be out of date at once. */
  isScrolling = false;
  private isRunning = false;

  constructor(
    private readonly files: readonly FileSource[],
    private readonly pageList: PageList,
    private readonly onProgress: () => void,
  ) {}

  /** Works until no page needs rendering. A call while it is running has no effect. */
  async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    scroller.setAttribute('aria-busy', 'true');
    try {
      await this.releaseDistantContent();
      for (let page = this.getNextPage(); page; page = this.getNextPage()) {
        await this.renderPage(page);
        this.onProgress();
        await this.releaseDistantContent();
      }
    } finally {
      this.isRunning = false;
      scroller.setAttribute('aria-busy', String(this.isScrolling));
    }
  }

  private getNextPage(): PageView | undefined {
    // A WebView has no width before its first layout.
    if (scroller.clientWidth === 0 || isPreviewingZoom()) return undefined;
    const visiblePages = this.pageList.getVisiblePages();
    const urgentPages = [this.pageList.getCurrentPage(), ...visiblePages];
    const otherPages = [...this.pageList.getNearbyPages(), ...this.pageList.uncountedPages];
    return (
      urgentPages.find((page) => page?.needsBaseLayer()) ??
      visiblePages.find((page) => !this.isScrolling && page.needsDetailLayer()) ??
      otherPages.find((page) => page.needsBaseLayer())
    );
  }

  private async renderPage(page: PageView): Promise<void> {
    try {
      await (page.needsBaseLayer() ? this.loadPage(page) : page.renderDetailLayer());
    } catch (error) {
      if (error instanceof TransferCancelledError) return;
      page.releaseLayers();
      this.pageList.changeLayout(() => page.setState(getFailureState(error, page.file)));
    }
  }

  /** True if `file` is out of view while a visible page is waiting to be rendered. */
  private isBlockingVisiblePage(file: FileSource): boolean {
    const visiblePages = this.pageList.getVisiblePages();
    return (
      visiblePages.every((page) => page.file !== file) &&
      visiblePages.some((page) => page === this.getNextPage())
    );
  }

  private async loadPage(page: PageView): Promise<void> {
    const decodedFile = await page.file.open(() => this.isBlockingVisiblePage(page.file));
    try {
      const decodedPage = await decodedFile.getPage(page.indexInFile);
      this.pageList.changeLayout(() => {
        page.setState('loading');
        page.setAspectRatio(decodedPage.aspectRatio);
      });
      // A distant PDF is opened only for its page count.
      if (this.pageList.getNearbyPages().includes(page)) await page.renderBaseLayer(decodedPage);
    } finally {
      // A damaged first page must not hide the others.
      this.pageList.addRemainingPages(page, decodedFile.pageCount);
    }
  }

  private async releaseDistantContent(): Promise<void> {
    const nearbyPages = this.pageList.getNearbyPages();
    for (const page of this.pageList.pages) {
      if (nearbyPages.includes(page)) page.releaseUnusedDetailLayer();
      else page.releaseLayers();
    }
    for (const file of this.files) {
      if (!nearbyPages.some((page) => page.file === file)) await file.close();
    }
  }
}
