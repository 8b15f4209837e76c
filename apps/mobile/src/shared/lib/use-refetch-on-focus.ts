import type { RefetchOptions } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** For a summary of data that the screens above it in the stack can change. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
