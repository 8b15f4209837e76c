import type { Atm } from "@laafi/api-types";

import type { Position } from "../geo";

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom dp wide. */
export type Camera = { center: Position; zoom: number };

export type MapPin = Pick<Atm, "id" | "name" | "lat" | "lon" | "state">;
export type PinSize = "compact" | "full";

export type MapViewProps = {
  /** The map opens here, and moves whenever it receives another object. */
  camera: Camera;
  /** Shows a picture of the map that takes no gestures. */
  isStatic?: boolean;
  /** A pin renders again only when its object changes. */
  pins?: readonly MapPin[];
  pinSize?: PinSize;
  userPosition?: Position | null;
  /** The heights that controls cover. The centre and the provider's logo stay between them. */
  padding?: { top: number; bottom: number };
  onPinPress?: (pinId: string) => void;
  /** A tap on the map. Apple Maps can also send it for a tap on a pin. */
  onPress?: (position: Position) => void;
  onCameraChange?: (camera: Camera) => void;
  /** Called when the user pans or zooms, and not when `camera` moves the map. */
  onGesture?: () => void;
};
