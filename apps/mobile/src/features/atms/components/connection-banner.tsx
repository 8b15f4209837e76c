import type { ReactNode } from "react";

import { StaleDataBanner } from "@/shared/components/ui/stale-data-banner";

import { useAtmList, useStaleCause } from "../lib/use-atm-data";

/** "Offline · Last updated 08:52", while the cached list stands in for the server's. */
export function ConnectionBanner(): ReactNode {
  const staleCause = useStaleCause();
  const { dataUpdatedAt } = useAtmList();
  if (!staleCause || dataUpdatedAt === 0) return null;
  return <StaleDataBanner isOffline={staleCause === "offline"} updatedAt={dataUpdatedAt} />;
}
