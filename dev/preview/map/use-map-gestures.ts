import { useRef, type DOMAttributes, type MouseEvent, type PointerEvent } from "react";

import type { Point } from "./projection";
import type { CameraChange } from "./use-schematic-camera";

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Drag, pinch, wheel and clicks. `centerOffsetY` is how far padding shifts the centre. */
export function useMapGestures(
  centerOffsetY: number,
  changeCamera: (change: CameraChange) => void,
  onTap: (point: Point) => void,
): DOMAttributes<HTMLElement> {
  const pointsByPointerId = useRef(new Map<number, Point>());

  function getPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    return { x: clientX - left - width / 2, y: clientY - top - height / 2 - centerOffsetY };
  }

  function movePointer(event: PointerEvent): void {
    const { pointerId, currentTarget } = event;
    const from = pointsByPointerId.current.get(pointerId);
    if (!from) return;
    const to = getPoint(event);
    if (!currentTarget.hasPointerCapture(pointerId)) {
      // Capturing takes the click away from a pin, so it waits for a real drag.
      if (getDistance(from, to) < DRAG_THRESHOLD_PIXELS) return;
      currentTarget.setPointerCapture(pointerId);
    }
    pointsByPointerId.current.set(pointerId, to);
    const otherPoint = [...pointsByPointerId.current.values()].find((point) => point !== to);
    if (!otherPoint) return changeCamera({ from, to, zoomDelta: 0 });
    changeCamera({
      from: getMidpoint(from, otherPoint),
      to: getMidpoint(to, otherPoint),
      zoomDelta: Math.log2(getDistance(to, otherPoint) / getDistance(from, otherPoint)),
    });
  }

  function zoomAtPointer(event: MouseEvent, zoomDelta: number, isAnimated: boolean): void {
    changeCamera({ from: getPoint(event), to: getPoint(event), zoomDelta, isAnimated });
  }

  function releasePointer({ pointerId }: PointerEvent): void {
    pointsByPointerId.current.delete(pointerId);
  }

  return {
    onPointerDown: (event) => pointsByPointerId.current.set(event.pointerId, getPoint(event)),
    onPointerMove: movePointer,
    onPointerUp: (event) => {
      const isOnPin = event.target instanceof Element && event.target.closest("button") !== null;
      const isDrag = event.currentTarget.hasPointerCapture(event.pointerId);
      if (!isOnPin && !isDrag) onTap(getPoint(event));
      releasePointer(event);
    },
    onPointerLeave: releasePointer,
    onWheel: (event) => zoomAtPointer(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, false),
    onDoubleClick: (event) => zoomAtPointer(event, 1, true),
  };
}
