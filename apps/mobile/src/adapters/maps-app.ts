import { Linking, Platform } from "react-native";

import type { Position } from "@/shared/lib/geo";

export async function openMapsApp({ lat, lon, name }: Position & { name: string }): Promise<void> {
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replace(/\(/g, "%28").replace(/\)/g, "%29");
  await Linking.openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
      : `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
  );
}
