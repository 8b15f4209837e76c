import type { Atm } from "@laafi/api-types";
import { t } from "i18next";

import { getAdapters } from "@/shared/lib/adapters";
import { formatDateTime } from "@/shared/lib/format";
import { showErrorToast } from "@/shared/lib/toast";

/** `knownAt` is when the state was last known to hold; the reader may see the message much later. */
export function shareAtm(atm: Atm, knownAt: number): void {
  const message = t("atmDetail.shareMessage", {
    name: atm.name,
    state: t(`atms.state.${atm.state}`).toLowerCase(),
    time: formatDateTime(knownAt),
    lat: atm.lat.toFixed(5),
    lon: atm.lon.toFixed(5),
  });
  getAdapters().shareText(message).catch(showErrorToast);
}
