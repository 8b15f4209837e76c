import type { AtmState } from "@laafi/api-types";

export const STATES_WORST_FIRST = ["ERROR", "WARNING", "OK"] as const satisfies AtmState[];
