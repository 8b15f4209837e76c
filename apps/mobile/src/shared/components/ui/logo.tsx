import MapPinCheckInside from "lucide-react-native/icons/map-pin-check-inside";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View
      className="items-center justify-center bg-brand"
      style={{ width: size, height: size, borderRadius: size * 0.31 }}
    >
      <Icon icon={MapPinCheckInside} color="on-fill" size={size * 0.6} />
    </View>
  );
}
