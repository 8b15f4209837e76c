import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorState } from "./error-state";
import { ScrollScreen } from "./scroll-screen";
import { SkeletonBlock, SkeletonGroup } from "./skeleton";

const SKELETON_FIELD_COUNT = 4;

function FormSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5 pb-5">
          <SkeletonBlock className="h-3 w-24 rounded-full" />
          <SkeletonBlock className="h-[52px] rounded-lg" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

type FormLoaderProps<Data> = {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Mounts a form screen once `query` has data, because a form reads its initial values once. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollScreen title={title}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <FormSkeleton />}
    </ScrollScreen>
  );
}
