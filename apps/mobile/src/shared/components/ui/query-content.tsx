import type { ReactNode } from "react";
import { View } from "react-native";

import { hasErrorCode } from "@/shared/lib/api/api-error";

import { ErrorState } from "./error-state";
import { ListSkeleton } from "./skeleton";
import { StaleDataBanner } from "./stale-data-banner";

type QueryContentProps<Data> = {
  query: {
    data: Data | undefined;
    error: Error | null;
    dataUpdatedAt: number;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Pads the skeleton and the banner. For use in Screen; ScrollScreen has its own padding. */
  isPadded?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's skeleton, its error with Retry, or its data under a banner when stale. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  isPadded = false,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { data, error, dataUpdatedAt, refetch } = query;
  if (data === undefined) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <View className={isPadded ? "overflow-hidden px-5" : undefined}>{skeleton}</View>;
  }
  return (
    <>
      {error && (
        <View className={isPadded ? "px-5 pb-2" : "pb-2"}>
          <StaleDataBanner
            isOffline={hasErrorCode(error, "no_connection")}
            updatedAt={dataUpdatedAt}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}
