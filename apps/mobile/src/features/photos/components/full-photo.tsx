import clsx from "clsx";
import type { ReactNode } from "react";
import { Image, View } from "react-native";

type FullPhotoProps = { uri: string; label: string; className: string };

/** The uncropped photo, in a frame whose height `className` sets. */
export function FullPhoto({ uri, label, className }: FullPhotoProps): ReactNode {
  return (
    <View className={clsx("my-1 overflow-hidden rounded-lg bg-surface-muted", className)}>
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        className="flex-1"
      />
    </View>
  );
}
