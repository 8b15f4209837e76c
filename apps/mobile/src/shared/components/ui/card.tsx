import clsx from "clsx";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** For a status, a chart or key figures. Lists use divider rows. */
export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={clsx("rounded-xl border border-divider bg-surface", className)}
      {...viewProps}
    />
  );
}
