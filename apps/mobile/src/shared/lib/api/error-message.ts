import { t } from "i18next";

import { fr } from "../../locales/fr";
import { formatCountdown } from "../format";
import { ApiError } from "./api-error";

export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  if (!(error instanceof ApiError) || !(error.code in fr.errors.api)) return t("errors.unknown");
  return t(`errors.api.${error.code}`, {
    countdown: formatCountdown(error.body?.remaining_seconds ?? 0),
    atmCount: error.body?.atm_count,
    expectedColumns: error.body?.expected_columns?.join(", "),
    foundColumns: error.body?.found_columns?.join(", "),
  });
}

/** The server's first error code for `fieldName`, such as "unique". */
export function getFieldErrorCode(error: unknown, fieldName: string): string | undefined {
  return error instanceof ApiError ? error.body?.field_errors?.[fieldName]?.[0] : undefined;
}
