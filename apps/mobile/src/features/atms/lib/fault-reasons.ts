import type { FaultReason } from "@laafi/api-types";

export const FAULT_REASONS = [
  "no_cash",
  "network_error",
  "screen_off",
  "card_retained",
  "access_closed",
] as const satisfies FaultReason[];
