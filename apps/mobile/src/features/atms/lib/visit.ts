import type { Atm } from "@laafi/api-types";
import { t } from "i18next";
import { z } from "zod/v3";

import { getAdapters } from "@/shared/lib/adapters";
import { createPersistedStore } from "@/shared/lib/persisted-store";
import { getServerNow } from "@/shared/lib/server-clock";
import { showWarningToast } from "@/shared/lib/toast";

type Visit = { atmId: string; startedAt: number };

/** Persisted, because a phone with little memory closes this app while the maps app runs. */
export const usePendingVisit = createPersistedStore<{ visit: Visit | null }>({
  key: "pending-visit",
  schema: z.object({ visit: z.object({ atmId: z.string(), startedAt: z.number() }).nullable() }),
  defaultState: { visit: null },
});

export async function openInMapsApp(atm: Atm): Promise<void> {
  try {
    await getAdapters().openMapsApp(atm);
    usePendingVisit.setState({ visit: { atmId: atm.id, startedAt: getServerNow() } });
  } catch {
    showWarningToast(t("atms.noMapsApp"));
  }
}
