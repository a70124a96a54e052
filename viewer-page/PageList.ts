import type { ViewerStatus } from '../src/components/viewer/protocol';
import type { FileSource } from './FileSource';
import { PageView } from './PageView';
import { content, getCurrentPageLine, getVisibleRegion, scroller, scrollToPage } from './viewport';

/** Pages rendered on each side of the visible ones. */
const PRELOADED_PAGE_COUNT = 1;

/** The pages of all files in order, and which of them is current. */
export class PageList {
  readonly pages: PageView[];
  /** The first page of each PDF whose other pages have not been added yet. */
  readonly uncountedPages: Set<PageView>;
  /** The result of `goToPage`. It is current until the next scroll, wherever it is in the view. */
  private selection?: { page: PageView; scrollTop: number };

  constructor(files: readonly FileSource[]) {
    this.pages = files.map((file) => new PageView(file, 0));
    this.uncountedPages = new Set(
      this.pages.filter((page) => page.file.metadata.mimeType === 'application/pdf'),
    );
    content.replaceChildren(...this.pages.map((page) => page.element));
  }

  getCurrentPage(): PageView | undefined {
    if (this.selection?.scrollTop !== scroller.scrollTop) this.selection = undefined;
    if (this.selection && getVisibleRegion(this.selection.page.element)) return this.selection.page;
    return this.pages[this.findPageIndex(getCurrentPageLine())];
  }

  getStatus(): ViewerStatus | undefined {
    const page = this.getCurrentPage();
    if (!page) return undefined;
    return {
      pageIndex: this.pages.indexOf(page),
      pageCount: this.pages.length,
      fileIndex: page.file.index,
      pageState: page.state,
    };
  }

  getVisiblePages(): PageView[] {
    return this.getPagesAroundView(0);
  }

  getNearbyPages(): PageView[] {
    return this.getPagesAroundView(PRELOADED_PAGE_COUNT);
  }

  goToPage(pageIndex: number): void {
    const page = this.pages[pageIndex];
    if (!page) return;
    scrollToPage(page.element);
    this.selection = { page, scrollTop: scroller.scrollTop };
  }

  /** Adds the other pages of a PDF on the first call for it. They start at the size of `page`. */
  addRemainingPages(page: PageView, pageCount: number): void {
    if (!this.uncountedPages.delete(page)) return;
    const newPages = Array.from(
      { length: pageCount - 1 },
      (_, index) => new PageView(page.file, index + 1, page.aspectRatio),
    );
    this.changeLayout(() => {
      this.pages.splice(this.pages.indexOf(page) + 1, 0, ...newPages);
      page.element.after(...newPages.map((newPage) => newPage.element));
    });
  }

  /** Runs `applyChange`, then scrolls so that the current page has not moved in the view. */
  changeLayout(applyChange: () => void): void {
    const anchor = this.getCurrentPage()?.element ?? content;
    const previousTop = anchor.getBoundingClientRect().top;
    applyChange();
    const shift = Math.round(anchor.getBoundingClientRect().top - previousTop);
    // Any assignment to scrollTop ends a momentum scroll on iOS.
    if (shift !== 0) scroller.scrollTop += shift;
    if (this.selection) this.selection.scrollTop = scroller.scrollTop;
  }

  private getPagesAroundView(extraPageCount: number): PageView[] {
    const firstIndex = Math.max(0, this.findPageIndex(0) - extraPageCount);
    const lastIndex = this.findPageIndex(scroller.clientHeight) + extraPageCount;
    return this.pages.slice(firstIndex, lastIndex + 1);
  }

  /** Binary search for the first page that ends below `viewY`, or else the last page. */
  private findPageIndex(viewY: number): number {
    let low = 0;
    let high = this.pages.length - 1;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const page = this.pages[middle];
      if (page && page.element.getBoundingClientRect().bottom > viewY) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
