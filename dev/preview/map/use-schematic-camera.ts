import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Camera, MapViewProps } from "@/shared/lib/adapters/map";

import { getScale, toPoint, toPosition, type Point } from "./projection";

const MIN_ZOOM = 11.5;
const MAX_ZOOM = 17.5;
const MOVE_DURATION_MS = 450;

/** Drags the point at pixel `from` to pixel `to`, both measured from the camera's centre. */
export type CameraChange = { from: Point; to: Point; zoomDelta: number; isAnimated?: boolean };

function applyChange(camera: Camera, { from, to, zoomDelta }: CameraChange): Camera {
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomDelta));
  const { x, y } = toPoint(camera.center);
  const center = toPosition({
    x: x + from.x / getScale(camera.zoom) - to.x / getScale(zoom),
    y: y + from.y / getScale(camera.zoom) - to.y / getScale(zoom),
  });
  return { center, zoom };
}

function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  const mix = (from: number, to: number): number => to + (from - to) * (1 - progress) ** 3;
  return {
    center: {
      lat: mix(start.center.lat, end.center.lat),
      lon: mix(start.center.lon, end.center.lon),
    },
    // Interpolating the visible span, not the level, keeps the point under the pointer fixed.
    zoom: -Math.log2(mix(2 ** -start.zoom, 2 ** -end.zoom)),
  };
}

/** The camera on screen, which follows the `camera` prop and the user's gestures. */
export function useSchematicCamera(props: MapViewProps): [Camera, (change: CameraChange) => void] {
  const [visibleCamera, setVisibleCamera] = useState(props.camera);
  // Several pointer events can arrive between two renders.
  const latestCamera = useRef(props.camera);
  const frameId = useRef(0);

  function showCamera(camera: Camera): void {
    cancelAnimationFrame(frameId.current);
    latestCamera.current = camera;
    setVisibleCamera(camera);
    props.onCameraChange?.(camera);
  }

  function animateCamera(target: Camera): void {
    const start = latestCamera.current;
    const isMotionReduced = matchMedia("(prefers-reduced-motion: reduce)").matches;
    let startTime: number | undefined;
    function drawFrame(time: number): void {
      startTime ??= time;
      const progress = isMotionReduced ? 1 : Math.min(1, (time - startTime) / MOVE_DURATION_MS);
      showCamera(interpolateCamera(start, target, progress));
      if (progress < 1) frameId.current = requestAnimationFrame(drawFrame);
    }
    cancelAnimationFrame(frameId.current);
    frameId.current = requestAnimationFrame(drawFrame);
  }

  const followCameraProp = useEffectEvent(animateCamera);
  useEffect(() => {
    if (props.camera !== latestCamera.current) followCameraProp(props.camera);
    return () => cancelAnimationFrame(frameId.current);
  }, [props.camera]);

  function changeCamera(change: CameraChange): void {
    props.onGesture?.();
    const target = applyChange(latestCamera.current, change);
    if (change.isAnimated) animateCamera(target);
    else showCamera(target);
  }

  return [visibleCamera, changeCamera];
}
