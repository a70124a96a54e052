import type { PageState } from '../src/components/viewer/protocol';
import type { DecodedPage } from './decoder';
import { releaseCanvas } from './dom';
import type { FileSource } from './FileSource';
import { containsRegion, WHOLE_PAGE, type Region } from './geometry';
import { getVisibleRegion, getZoom } from './viewport';

const A4_ASPECT_RATIO = 210 / 297;
const MAX_PIXEL_RATIO = 3;
/** Within the texture and canvas limits of old phones, also for a long receipt. */
const MAX_BASE_HEIGHT_PX = 4096;
/** A pan shorter than this needs no new detail layer. */
const DETAIL_MARGIN_PX = 80;

interface Layer {
  canvas: HTMLCanvasElement;
  region: Region;
  /** Width of the whole page in the canvas's pixels. */
  pageWidth: number;
}

function toDevicePixels(cssPixels: number): number {
  return Math.round(cssPixels * Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
}

async function renderLayer(page: DecodedPage, region: Region, pageWidth: number): Promise<Layer> {
  const pageHeight = pageWidth / page.aspectRatio;
  const left = Math.floor(region.left * pageWidth);
  const top = Math.floor(region.top * pageHeight);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(region.right * pageWidth) - left;
  canvas.height = Math.ceil(region.bottom * pageHeight) - top;
  canvas.style.left = `${(100 * left) / pageWidth}%`;
  canvas.style.top = `${(100 * top) / pageHeight}%`;
  canvas.style.width = `${(100 * canvas.width) / pageWidth}%`;
  await page.render({ canvas, pageWidth, left, top });
  return { canvas, region, pageWidth };
}

/**
 * One page's element. Its base layer covers the page at the unzoomed resolution. A detail layer
 * covers only the visible part at the zoomed resolution, so memory does not grow with zoom.
 */
export class PageView {
  readonly element = document.createElement('div');
  state: PageState = 'loading';
  private decodedPage?: DecodedPage;
  private baseLayer?: Layer;
  private detailLayer?: Layer;

  constructor(
    readonly file: FileSource,
    readonly indexInFile: number,
    public aspectRatio = A4_ASPECT_RATIO,
  ) {
    this.element.className = 'page';
    this.setAspectRatio(aspectRatio);
  }

  setAspectRatio(aspectRatio: number): void {
    this.aspectRatio = aspectRatio;
    this.element.style.aspectRatio = String(aspectRatio);
  }

  setState(state: PageState): void {
    this.state = state;
    this.element.classList.toggle('unavailable', state !== 'loading' && state !== 'rendered');
  }

  needsBaseLayer(): boolean {
    return this.state === 'loading' || this.state === 'passwordSubmitted';
  }

  needsDetailLayer(): boolean {
    const visibleRegion = getVisibleRegion(this.element);
    if (this.state !== 'rendered' || !visibleRegion) return false;
    const pageWidth = toDevicePixels(this.element.offsetWidth);
    return ![this.baseLayer, this.detailLayer].some(
      (layer) => layer?.pageWidth === pageWidth && containsRegion(layer.region, visibleRegion),
    );
  }

  async renderBaseLayer(page: DecodedPage): Promise<void> {
    const unzoomedWidth = toDevicePixels(Math.round(this.element.offsetWidth / getZoom()));
    const pageWidth = Math.min(unzoomedWidth, MAX_BASE_HEIGHT_PX * page.aspectRatio);
    this.decodedPage = page;
    this.baseLayer = await renderLayer(page, WHOLE_PAGE, pageWidth);
    if (page.isDamaged?.(this.baseLayer.canvas)) {
      throw new Error(
        `Page ${this.indexInFile} of file ${this.file.index} has no decodable content`,
      );
    }
    this.element.append(this.baseLayer.canvas);
    this.setState('rendered');
  }

  async renderDetailLayer(): Promise<void> {
    const region = getVisibleRegion(this.element, DETAIL_MARGIN_PX);
    if (!region || !this.decodedPage) return;
    const pageWidth = toDevicePixels(this.element.offsetWidth);
    const layer = await renderLayer(this.decodedPage, region, pageWidth);
    this.releaseDetailLayer();
    this.detailLayer = layer;
    this.element.append(layer.canvas);
  }

  /** Releases the detail layer if the page is out of view or the base layer is sharp enough. */
  releaseUnusedDetailLayer(): void {
    const isBaseSharp = this.baseLayer?.pageWidth === toDevicePixels(this.element.offsetWidth);
    if (isBaseSharp || !getVisibleRegion(this.element)) this.releaseDetailLayer();
  }

  releaseLayers(): void {
    this.releaseDetailLayer();
    if (this.baseLayer) releaseCanvas(this.baseLayer.canvas);
    this.decodedPage?.release?.();
    this.baseLayer = undefined;
    this.decodedPage = undefined;
    if (this.state === 'rendered') this.setState('loading');
  }

  private releaseDetailLayer(): void {
    if (this.detailLayer) releaseCanvas(this.detailLayer.canvas);
    this.detailLayer = undefined;
  }
}
