import { getDistance, type Point } from './geometry';
import {
  commitZoom,
  getZoom,
  previewZoom,
  scroller,
  toContentPoint,
  type ZoomChange,
} from './viewport';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_SLOP_PX = 40;
const TAP_SLOP_PX = 10;
/** A double tap zooms in below this zoom, and out above it. */
const ZOOMED_IN_THRESHOLD = 1.1;

function getTouchPoints(touches: TouchList): Point[] {
  return Array.from(touches, (touch) => ({ x: touch.clientX, y: touch.clientY }));
}

function measurePinch(touches: TouchList): { midpoint: Point; distance: number } | null {
  const [first, second] = getTouchPoints(touches);
  if (!first || !second) return null;
  return {
    midpoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.max(1, getDistance(first, second)),
  };
}

export function addPinchListeners(onZoom: () => void): void {
  let pinch: (ZoomChange & { startDistance: number }) | null = null;

  function startPinch(event: TouchEvent): void {
    const measurement = measurePinch(event.touches);
    if (!measurement || pinch) return;
    pinch = {
      scale: 1,
      contentPoint: toContentPoint(measurement.midpoint),
      viewPoint: measurement.midpoint,
      startDistance: measurement.distance,
    };
  }

  function updatePinch(event: TouchEvent): void {
    const measurement = measurePinch(event.touches);
    if (!measurement || !pinch) return;
    // The event is not cancelable if the first finger has already started a scroll.
    if (event.cancelable) event.preventDefault();
    pinch.scale = measurement.distance / pinch.startDistance;
    pinch.viewPoint = measurement.midpoint;
    previewZoom(pinch);
  }

  function endPinch(): void {
    if (!pinch) return;
    commitZoom(pinch);
    pinch = null;
    onZoom();
  }

  scroller.addEventListener('touchstart', startPinch);
  scroller.addEventListener('touchmove', updatePinch, { passive: false });
  scroller.addEventListener('touchend', endPinch);
  scroller.addEventListener('touchcancel', endPinch);
}

export function addDoubleTapListeners(onZoom: () => void): void {
  /** Where the current touch began, for as long as it can still be a tap. */
  let tapPoint: Point | undefined;
  let previousTap: { point: Point; time: number } | undefined;

  function startTap(event: TouchEvent): void {
    tapPoint = event.touches.length === 1 ? getTouchPoints(event.touches)[0] : undefined;
  }

  function cancelMovedTap(event: TouchEvent): void {
    const [point] = getTouchPoints(event.touches);
    if (point && tapPoint && getDistance(point, tapPoint) > TAP_SLOP_PX) tapPoint = undefined;
  }

  function endTap(event: TouchEvent): void {
    const firstTap = previousTap;
    previousTap = tapPoint && { point: tapPoint, time: event.timeStamp };
    if (!tapPoint || !firstTap) return;
    if (event.timeStamp - firstTap.time > DOUBLE_TAP_TIMEOUT_MS) return;
    if (getDistance(tapPoint, firstTap.point) > DOUBLE_TAP_SLOP_PX) return;

    previousTap = undefined;
    const targetZoom = getZoom() < ZOOMED_IN_THRESHOLD ? DOUBLE_TAP_ZOOM : 1;
    commitZoom({
      scale: targetZoom / getZoom(),
      contentPoint: toContentPoint(tapPoint),
      viewPoint: tapPoint,
    });
    onZoom();
  }

  scroller.addEventListener('touchstart', startTap);
  scroller.addEventListener('touchmove', cancelMovedTap);
  scroller.addEventListener('touchend', endTap);
}
