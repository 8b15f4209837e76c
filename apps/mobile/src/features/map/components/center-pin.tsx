import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { createPinSvg, PIN_DIMENSIONS, type PinKind } from "../lib/pin-svg";

/** A pin whose tip is at the centre of its parent. */
export function CenterPin({ kind }: { kind: PinKind }): ReactNode {
  const { width, anchorY } = PIN_DIMENSIONS.full;
  return (
    <View
      pointerEvents="none"
      className="absolute left-1/2 top-1/2"
      style={{ marginLeft: -width / 2, marginTop: -anchorY }}
    >
      <SvgXml xml={createPinSvg(kind, "full")} />
    </View>
  );
}
