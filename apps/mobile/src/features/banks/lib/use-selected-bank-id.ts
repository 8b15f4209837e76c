import { useLocalSearchParams } from "expo-router";

import { useIsAdmin } from "@/features/auth/lib/session";

/** The bank that an admin selected. An operator sends none: the server uses their current one. */
export function useSelectedBankId(): string | undefined {
  const { bankId } = useLocalSearchParams<{ bankId?: string }>();
  return useIsAdmin() ? bankId : undefined;
}
