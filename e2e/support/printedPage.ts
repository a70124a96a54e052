// Inspects a printed page with poppler-utils and jsQR, which share no code with the app.
import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';

const SCAN_DPI = 100;
export const MM_PER_PIXEL = 25.4 / SCAN_DPI;

export async function printToPdf(page, html, pdfOptions) {
  await page.setContent(html);
  return page.pdf(pdfOptions);
}

/** Returns the text of each page. */
export function extractPageTexts(pdf) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}

/** Returns the RGBA pixels of the first page at SCAN_DPI. */
export async function scanPdf(page, pdf, { blurPixels = 0, tiltDegrees = 0 } = {}) {
  const png = execFileSync('pdftoppm', ['-png', '-singlefile', '-r', `${SCAN_DPI}`, '-'], {
    input: pdf,
  });
  const { width, height, pixelsUrl } = await page.evaluate(
    async (options) => {
      const image = new Image();
      image.src = options.imageUrl;
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.filter = `blur(${options.blurPixels}px)`;
      context.translate(width / 2, height / 2);
      context.rotate((options.tiltDegrees * Math.PI) / 180);
      context.drawImage(image, -width / 2, -height / 2);

      // A data URL crosses to the test process much faster than an array.
      const reader = new FileReader();
      reader.readAsDataURL(new Blob([context.getImageData(0, 0, width, height).data]));
      await new Promise((resolve) => reader.addEventListener('load', resolve));
      return { width, height, pixelsUrl: reader.result };
    },
    { imageUrl: `data:image/png;base64,${png.toString('base64')}`, blurPixels, tiltDegrees },
  );
  return {
    width,
    height,
    pixels: new Uint8ClampedArray(Buffer.from(pixelsUrl.split(',')[1], 'base64')),
  };
}

export function decodeQrCode({ pixels, width, height }) {
  return jsQR(pixels, width, height);
}

/** Returns the bounding box, in pixels, of the dark pixels inside `area`. */
export function findInkBounds(
  { pixels, width, height },
  area = { left: 0, top: 0, right: width, bottom: height },
) {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = Math.round(area.top); y < area.bottom; y++) {
    for (let x = Math.round(area.left); x < area.right; x++) {
      if (pixels[(y * width + x) * 4] > 127) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
    }
  }
  return bounds;
}
