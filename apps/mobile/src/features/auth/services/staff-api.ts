import { ApiError, hasErrorCode } from "@/shared/lib/api/api-error";
import { fetchData, sendRequest, type ApiOptions, type ApiRequest } from "@/shared/lib/api/client";
import { queryClient } from "@/shared/lib/api/query-client";

import { deleteSession, useSession } from "../lib/session";

/** The first segment of every staff query key, so that sign-out can remove them all. */
export const STAFF_KEY = "staff";
export const ACCOUNT_QUERY_KEY = [STAFF_KEY, "account"];

type StaffOptions = Pick<ApiOptions, "timeoutMs">;

/** Removes the token and all staff data from the phone. */
export function endSession(options: { hasExpired: boolean }): Promise<void> {
  queryClient.removeQueries({ queryKey: [STAFF_KEY] });
  return deleteSession(options);
}

async function sendWithToken<Result>(
  send: (headers: ApiOptions["headers"]) => Promise<Result>,
): Promise<Result> {
  const token = useSession.getState().session?.token;
  if (!token) throw new ApiError("not_authenticated");
  try {
    return await send({ Authorization: `Token ${token}` });
  } catch (error) {
    // A late refusal of a replaced token says nothing about the current session.
    if (useSession.getState().session?.token !== token) throw error;
    if (hasErrorCode(error, "not_authenticated")) await endSession({ hasExpired: true });
    // The usual cause is a reassignment to another bank, which the account then shows.
    if (hasErrorCode(error, "permission_denied")) {
      void queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY }, { cancelRefetch: false });
    }
    throw error;
  }
}

export function fetchStaffData<Data>(
  request: ApiRequest<Data>,
  options?: StaffOptions,
): Promise<Data> {
  return sendWithToken((headers) => fetchData(request, { ...options, headers }));
}

/** For routes that answer 204. */
export async function sendStaffRequest(request: ApiRequest<unknown>): Promise<void> {
  await sendWithToken((headers) => sendRequest(request, { headers }));
}
