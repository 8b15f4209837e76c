import type { AtmState } from "@laafi/api-types";

import { buildAtm, getPastTimestamp } from "@test/build-atm";

import { mergeStatusEvents, recordStatusEvents } from "./status-events";

const atm = buildAtm();
const list = { computed_at: getPastTimestamp(10), banks: [], atms: [atm] };

function buildEvent(state: AtmState, minutesAgo: number) {
  return { ...atm, atm_id: atm.id, state, computed_at: getPastTimestamp(minutesAgo) };
}

test("applies an event that is newer than the list", () => {
  recordStatusEvents([buildEvent("ERROR", 9)]);

  expect(mergeStatusEvents(list).atms[0]?.state).toBe("ERROR");
});

test("ignores an event that is older than the list", () => {
  recordStatusEvents([buildEvent("ERROR", 11)]);

  expect(mergeStatusEvents(list).atms[0]?.state).toBe("OK");
});

test("keeps the newest of two events that arrive out of order", () => {
  recordStatusEvents([buildEvent("ERROR", 1), buildEvent("WARNING", 2)]);

  expect(mergeStatusEvents(list).atms[0]?.state).toBe("ERROR");
});
