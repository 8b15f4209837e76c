import type { OperatorAtm } from "@laafi/api-types";

import { STATES_WORST_FIRST } from "@/features/atms/lib/states";
import type { StatusEvent } from "@/features/atms/lib/status-events";
import { normalizeSearchText } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

/** Returns `atm` with the status of `event` when that is newer than `computedAt`. */
export function mergeStatusEvent<Atm extends OperatorAtm>(
  atm: Atm,
  event: StatusEvent | undefined,
  computedAt: string,
): Atm {
  if (!event || Date.parse(event.computed_at) < Date.parse(computedAt)) return atm;
  const stateSince = event.state === atm.state ? atm.state_since : event.computed_at;
  return { ...atm, ...event, state_since: stateSince };
}

/** By state; then the longest fault first, and working ATMs by name. */
export function sortWorstFirst(atms: readonly OperatorAtm[]): OperatorAtm[] {
  return STATES_WORST_FIRST.flatMap((state) =>
    sortByKey(
      atms.filter((atm) => atm.state === state),
      (atm) => (state === "OK" ? normalizeSearchText(atm.name) : Date.parse(atm.state_since)),
    ),
  );
}
