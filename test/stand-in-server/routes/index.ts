import type { Handlers } from "../route-types";
import { atmHandlers } from "./atms";
import { authHandlers } from "./auth";
import { operatorHandlers } from "./operator";
import { operatorAccountHandlers } from "./operator-accounts";
import { registryHandlers } from "./registry";
import { reportHandlers } from "./reports";

export const handlers: Handlers = {
  ...atmHandlers,
  ...authHandlers,
  ...operatorHandlers,
  ...operatorAccountHandlers,
  ...registryHandlers,
  ...reportHandlers,
};
