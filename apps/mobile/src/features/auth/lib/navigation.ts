import { router } from "expo-router";

import { useSession } from "./session";

export const CONSOLE_ROUTES = { operator: "/operator", admin: "/admin" } as const;

/** Opens the console of the signed-in role, or sign-in. */
export function openStaffArea(): void {
  const { session } = useSession.getState();
  router.navigate(session ? CONSOLE_ROUTES[session.role] : "/sign-in");
}
