import { buildAtm } from "@test/build-atm";

import { getPixelsPerDegree } from "./camera";
import { findPinIdNearTap } from "./pins";

const COMPACT_ZOOM = 12;
const FULL_ZOOM = 16;

function toPosition(eastOffset: number, northOffset: number, zoom: number) {
  const scale = getPixelsPerDegree(zoom);
  return { lat: northOffset / scale, lon: eastOffset / scale };
}

test.each([
  ["beside a compact pin", COMPACT_ZOOM, -20, 0, "west"],
  ["between two pins, nearer the second", COMPACT_ZOOM, 22, 0, "east"],
  ["beyond the touch target", COMPACT_ZOOM, -26, 0, undefined],
  ["on the pin's image", COMPACT_ZOOM, 5, 5, undefined],
  ["beside the head of a full-size pin", FULL_ZOOM, -22, 30, "west"],
  ["under the tip of a full-size pin", FULL_ZOOM, 0, -20, undefined],
])("findPinIdNearTap for a tap %s", (_title, zoom, eastOffset, northOffset, expectedId) => {
  const pins = [
    buildAtm({ id: "west", ...toPosition(0, 0, zoom) }),
    buildAtm({ id: "east", ...toPosition(40, 0, zoom) }),
  ];

  expect(findPinIdNearTap(pins, toPosition(eastOffset, northOffset, zoom), zoom)).toBe(expectedId);
});
