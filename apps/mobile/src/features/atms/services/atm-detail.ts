import type { AtmDetail } from "@laafi/api-types";

import { fetchData } from "@/shared/lib/api/client";
import { getDeviceHeader } from "@/shared/lib/api/device-id";

import { applyStatusEvents } from "./atm-list";

/** A detail's query key is this prefix followed by the ATM's id. */
export const ATM_DETAIL_KEY = ["atm-detail"] as const;

export async function fetchAtmDetail(atmId: string): Promise<AtmDetail> {
  const header = await getDeviceHeader();
  const detail = await fetchData((api) =>
    api.GET("/atms/{id}", { params: { path: { id: atmId }, header } }),
  );
  applyStatusEvents([{ ...detail, atm_id: detail.id }]);
  return detail;
}
