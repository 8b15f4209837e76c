import type { ImportCandidate } from "@laafi/api-types";
import { t } from "i18next";

import { joinDetails } from "@/shared/lib/text";

import { isBankRequired } from "./review-rows";

/** Why the candidate cannot be imported as it is; undefined when it is ready. */
export function describeProblem(candidate: ImportCandidate): string | undefined {
  const { review_status, duplicate_of, position_error, has_swapped_coordinates } = candidate;
  if (position_error) return t(`imports.positionError.${position_error}`);
  if (duplicate_of) {
    const { origin, name, distance_meters } = duplicate_of;
    if (origin === "active_atm" && name === candidate.name) return t("imports.alreadyRegistered");
    return t(`imports.duplicateOf.${origin}`, { name, meters: distance_meters });
  }
  if (has_swapped_coordinates) return t("imports.swapped");
  if (review_status === "outside_city") return t("imports.outsideCity");
  return review_status === "bank_required" ? t("imports.bankRequired") : undefined;
}

export function describeKind({ is_branch }: ImportCandidate): string {
  return t(is_branch ? "imports.kind.branch" : "imports.kind.atm");
}

export function describeCandidate(candidate: ImportCandidate, isFromFile: boolean): string {
  const problem = describeProblem(candidate);
  if (!problem) return joinDetails([candidate.bank_name, describeKind(candidate)]);
  return joinDetails([
    isFromFile && t("imports.row", { number: candidate.row_number }),
    problem,
    isBankRequired(candidate) && describeKind(candidate),
  ]);
}
