// Scroll position and zoom. Panning is the engine's own scrolling, with its momentum and bounce.
import { getElement } from './dom';
import { clamp, type Point, type Region } from './geometry';

const MAX_ZOOM = 6;

export const scroller = getElement('scroller');
export const content = getElement('content');

let zoom = 1;

/** Scales the content by `scale`, and moves `contentPoint` under `viewPoint`. */
export interface ZoomChange {
  scale: number;
  contentPoint: Point;
  viewPoint: Point;
}

export function getZoom(): number {
  return zoom;
}

export function toContentPoint(viewPoint: Point): Point {
  return { x: viewPoint.x + scroller.scrollLeft, y: viewPoint.y + scroller.scrollTop };
}

/** Returns the scale and scroll offsets for `change`, within the zoom limits and content edges. */
function constrainZoom(change: ZoomChange): { scale: number; left: number; top: number } {
  const { contentPoint, viewPoint } = change;
  const scale = clamp(change.scale, 1 / zoom, MAX_ZOOM / zoom);
  const maxLeft = content.offsetWidth * scale - scroller.clientWidth;
  const maxTop = content.offsetHeight * scale - scroller.clientHeight;
  return {
    scale,
    left: clamp(contentPoint.x * scale - viewPoint.x, 0, maxLeft),
    top: clamp(contentPoint.y * scale - viewPoint.y, 0, maxTop),
  };
}

/** Shows `change` as a transform, which needs no layout. `commitZoom` must follow. */
export function previewZoom(change: ZoomChange): void {
  const { scale, left, top } = constrainZoom(change);
  const translation = `${scroller.scrollLeft - left}px, ${scroller.scrollTop - top}px`;
  content.style.transform = `translate(${translation}) scale(${scale})`;
}

export function isPreviewingZoom(): boolean {
  return content.style.transform !== '';
}

export function commitZoom(change: ZoomChange): void {
  const { scale, left, top } = constrainZoom(change);
  const expectedHeight = content.offsetHeight * scale;
  zoom *= scale;
  content.style.transform = '';
  content.style.setProperty('--zoom', String(zoom));
  // Layout rounds each page's height, and the error accumulates over hundreds of pages.
  scroller.scrollTo(left, (top * content.offsetHeight) / expectedHeight);
}

/** Returns the part of `page` within `marginPx` of the view, or null if there is none. */
export function getVisibleRegion(page: HTMLElement, marginPx = 0): Region | null {
  const { left, top, width, height } = page.getBoundingClientRect();
  const region = {
    left: clamp((-marginPx - left) / width, 0, 1),
    top: clamp((-marginPx - top) / height, 0, 1),
    right: clamp((scroller.clientWidth + marginPx - left) / width, 0, 1),
    bottom: clamp((scroller.clientHeight + marginPx - top) / height, 0, 1),
  };
  return region.left < region.right && region.top < region.bottom ? region : null;
}

/**
 * Returns the y coordinate in the view that selects the current page. It is the centre, but moves
 * to the edge at each end of the document, so that a short first or last page can be current.
 */
export function getCurrentPageLine(): number {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  const distanceToStart = clamp(scrollTop, 0, clientHeight / 2);
  const distanceToEnd = clamp(scrollHeight - clientHeight - scrollTop, 0, clientHeight / 2);
  if (distanceToStart === 0) return 0;
  return (clientHeight * distanceToStart) / (distanceToStart + distanceToEnd);
}

export function scrollToPage(page: HTMLElement): void {
  const margin = parseFloat(getComputedStyle(page).marginTop);
  // Rounding down would leave a fraction of a pixel of the previous page in view.
  scroller.scrollTop = Math.ceil(scroller.scrollTop + page.getBoundingClientRect().top - margin);
}

/** Keeps the same content in view when the width changes, which rescales every page. */
export function addResizeListener(onResize: () => void): void {
  const getScrollState = (): Point & { width: number } => ({
    ...toContentPoint({ x: 0, y: 0 }),
    width: scroller.clientWidth,
  });
  // By the time of a resize event, the engine has clamped the offsets to the new size.
  let previous = getScrollState();

  scroller.addEventListener('scroll', () => (previous = getScrollState()));
  window.addEventListener('resize', () => {
    const scale = previous.width === 0 ? 1 : scroller.clientWidth / previous.width;
    if (scale !== 1) scroller.scrollTo(previous.x * scale, previous.y * scale);
    previous = getScrollState();
    onResize();
  });
}
