import type { LoginRequest, PasswordChangeRequest, PasswordResetRequest } from "@laafi/api-types";

import { fetchData, sendRequest } from "@/shared/lib/api/client";

import { endSession, fetchStaffData, sendStaffRequest } from "./staff-api";
import { saveSession, useSession } from "../lib/session";

export async function signIn(body: LoginRequest): Promise<void> {
  await saveSession(await fetchData((api) => api.POST("/auth/login", { body })));
}

export async function signOut(): Promise<void> {
  // Not awaited: the phone must forget the token even when the server is unreachable.
  sendStaffRequest((api) => api.POST("/auth/logout")).catch(() => undefined);
  await endSession({ hasExpired: false });
}

export async function changePassword(body: PasswordChangeRequest): Promise<void> {
  const session = await fetchStaffData((api) => api.POST("/auth/password", { body }));
  // A response that arrives after sign-out must not sign the account in again.
  if (useSession.getState().session?.email === session.email) await saveSession(session);
}

export async function requestPasswordReset(body: PasswordResetRequest): Promise<void> {
  await sendRequest((api) => api.POST("/auth/password-reset", { body }));
}
