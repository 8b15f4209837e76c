import type { Session } from "@laafi/api-types";
import { z } from "zod/v3";
import { create } from "zustand";

import { getAdapters } from "@/shared/lib/adapters";

const STORAGE_KEY = "session";

const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string(),
  email: z.string(),
  role: z.enum(["operator", "admin"]),
  bank_id: z.string().nullable(),
});

type SessionState = {
  session: Session | null;
  /** True when the server ended the last session, until the next sign-in. */
  hasExpired: boolean;
};

export const useSession = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function useIsAdmin(): boolean {
  return useSession(({ session }) => session?.role === "admin");
}

/** Rejects when the stored value is invalid, which leaves the app signed out. */
export async function restoreSession(): Promise<void> {
  const storedValue = await getAdapters().secureStorage.getItemAsync(STORAGE_KEY);
  if (storedValue) useSession.setState({ session: sessionSchema.parse(JSON.parse(storedValue)) });
}

export async function saveSession(session: Session): Promise<void> {
  useSession.setState({ session, hasExpired: false });
  await getAdapters().secureStorage.setItemAsync(STORAGE_KEY, JSON.stringify(session));
}

export async function deleteSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSession.setState({ session: null, hasExpired });
  await getAdapters().secureStorage.deleteItemAsync(STORAGE_KEY);
}
