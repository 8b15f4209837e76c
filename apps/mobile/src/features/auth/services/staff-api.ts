import { fetchData, sendRequest, type ApiOptions, type ApiRequest } from "@/shared/lib/api/client";

import { useSession } from "../lib/session";

/** The first segment of every staff query key, so that sign-out can remove them all. */
export const STAFF_KEY = "staff";

type StaffOptions = Pick<ApiOptions, "timeoutMs">;

function addToken(options?: StaffOptions): ApiOptions {
  return {
    ...options,
    headers: { Authorization: `Token ${useSession.getState().session?.token}` },
  };
}

export function fetchStaffData<Data>(
  request: ApiRequest<Data>,
  options?: StaffOptions,
): Promise<Data> {
  return fetchData(request, addToken(options));
}

/** For routes that answer 204. */
export async function sendStaffRequest(request: ApiRequest<unknown>): Promise<void> {
  await sendRequest(request, addToken());
}
