import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { Image, View } from "react-native";

import { IconTile } from "@/shared/components/ui/icon-tile";

/** The camera tile stays visible without a photo, while it loads and when it fails to load. */
export function PhotoThumbnail({ uri }: { uri: string | null }): ReactNode {
  return (
    <View aria-hidden className="overflow-hidden rounded-md">
      <IconTile icon={Camera} tone="muted" />
      {uri ? <Image source={{ uri }} className="absolute inset-0" /> : null}
    </View>
  );
}
