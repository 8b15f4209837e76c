import type { SuggestionInputRequest } from "@laafi/api-types";

import { sendRequest } from "@/shared/lib/api/client";
import { getDeviceHeader } from "@/shared/lib/api/device-id";

export async function sendSuggestion(
  body: SuggestionInputRequest,
  idempotencyKey: string,
): Promise<void> {
  const header = { ...(await getDeviceHeader()), "Idempotency-Key": idempotencyKey };
  await sendRequest((api) => api.POST("/suggestions", { params: { header }, body }));
}
