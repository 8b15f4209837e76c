import { useLocalSearchParams } from "expo-router";

import { useSession } from "@/features/auth/lib/session";

export function useCanSelectBank(): boolean {
  return useSession(({ session }) => session?.role === "admin");
}

/** The bank that an admin selected. An operator sends none: the server uses their current one. */
export function useSelectedBankId(): string | undefined {
  const { bankId } = useLocalSearchParams<{ bankId?: string }>();
  return useCanSelectBank() ? bankId : undefined;
}
