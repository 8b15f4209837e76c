import type { Bank, Statistics } from "@laafi/api-types";
import { t } from "i18next";

import { fetchStaffData } from "@/features/auth/services/staff-api";
import { getAdapters } from "@/shared/lib/adapters";
import { readDownload } from "@/shared/lib/api/download";
import { getLanguage } from "@/shared/lib/i18n";
import { normalizeSearchText } from "@/shared/lib/search";
import { getServerNow } from "@/shared/lib/server-clock";
import { MINUTE_MS } from "@/shared/lib/time";

/** A month of reports can take longer than the default timeout to download over 3G. */
const EXPORT_TIMEOUT_MS = MINUTE_MS;

export const PERIOD_DAYS = [7, 30] as const;

export type PeriodDays = (typeof PERIOD_DAYS)[number];

export function fetchStatistics(bankId: string | undefined, days: PeriodDays): Promise<Statistics> {
  return fetchStaffData((api) =>
    api.GET("/operator/statistics", { params: { query: { bank_id: bankId, days } } }),
  );
}

function buildExportFileName(bank: Bank): string {
  return t("statistics.export.fileName", {
    bank: normalizeSearchText(bank.name).replace(/[^a-z0-9]+/g, "-"),
    date: new Date(getServerNow()).toISOString().slice(0, "YYYY-MM-DD".length),
  });
}

export async function shareReportExport(bank: Bank, days: PeriodDays): Promise<void> {
  const query = { bank_id: bank.id, days, language: getLanguage() };
  // Decoding the body as text would drop the byte order mark that Excel needs.
  const content = await fetchStaffData(
    (api) =>
      api
        .GET("/operator/reports/export", { params: { query }, parseAs: "stream" })
        .then(readDownload),
    { timeoutMs: EXPORT_TIMEOUT_MS },
  );
  await getAdapters().files.shareFile({
    name: buildExportFileName(bank),
    mimeType: "text/csv",
    content,
  });
}
