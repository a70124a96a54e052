export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element has id "${id}"`);
  return element;
}

export function getCanvasContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a ${canvas.width}x${canvas.height} canvas`);
  return context;
}

/** WebKit counts a detached canvas against its memory limit until the canvas is resized. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}
