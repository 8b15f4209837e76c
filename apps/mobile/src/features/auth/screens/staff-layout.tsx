import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { StaffStack } from "../components/staff-stack";
import { CONSOLE_ROUTES } from "../lib/navigation";
import { useIsAdmin, useSession } from "../lib/session";
import { useAccountSync } from "../lib/use-account-sync";

/** The guard of every staff route: no screen under it renders without a session. */
export function StaffLayout(): ReactNode {
  const isSignedIn = useSession((state) => state.session !== null);
  useAccountSync();
  return isSignedIn ? <StaffStack /> : <Redirect href="/sign-in" />;
}

export function AdminLayout(): ReactNode {
  const isAdmin = useIsAdmin();
  return isAdmin ? <StaffStack /> : <Redirect href={CONSOLE_ROUTES.operator} />;
}
