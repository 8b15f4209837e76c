import { setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@/shared/lib/time";

import { StandInServer } from "../../../test/stand-in-server/server";

export { STAFF_PASSWORD } from "../../../test/stand-in-server/store";
export type { StoredStaff } from "../../../test/stand-in-server/store";

// Long enough for concurrent requests to complete, so that only the forced one times out.
const FAST_FORWARD_DELAY_MS = 150;
const FAST_FORWARD_STEP_MS = 10 * SECOND_MS;

/** One server per test file. It is empty at the start of each test. */
export const standInServer = new StandInServer();

// Moves the fake clock forward until the app aborts the request.
standInServer.onForcedTimeout = async (response) => {
  await sleep(FAST_FORWARD_DELAY_MS);
  while (!response.closed) {
    jest.advanceTimersByTime(FAST_FORWARD_STEP_MS);
    await sleep(FAST_FORWARD_DELAY_MS);
  }
};

beforeAll(() => standInServer.start());
beforeEach(() => standInServer.reset());
afterAll(() => standInServer.stop());
