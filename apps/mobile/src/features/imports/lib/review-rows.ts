import type { ImportCandidate, ReviewStatus } from "@laafi/api-types";

/** `index` is the position in the full list. Row numbers repeat across a workbook's sheets. */
export type ReviewRow = ImportCandidate & { index: number; isSelected: boolean };

export const REVIEW_FILTERS = ["all", "ready", "incomplete", "excluded"] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

const FILTER_BY_STATUS: Record<ReviewStatus, ReviewFilter> = {
  ready: "ready",
  bank_required: "incomplete",
  invalid: "incomplete",
  duplicate: "excluded",
  outside_city: "excluded",
};

export function isReady({ review_status }: ImportCandidate): boolean {
  return review_status === "ready";
}

export function isBankRequired({ review_status }: ImportCandidate): boolean {
  return review_status === "bank_required";
}

export function isSelectable(candidate: ImportCandidate): boolean {
  return isReady(candidate) || isBankRequired(candidate);
}

function isExcluded({ review_status }: ImportCandidate): boolean {
  return FILTER_BY_STATUS[review_status] === "excluded";
}

/**
 * Puts the excluded rows last, since they are the majority of a list that is imported again.
 * Selects the ready rows or, in a file that names no bank, the rows that wait for one.
 */
export function createReviewRows(candidates: ImportCandidate[]): ReviewRow[] {
  const isPreselected = candidates.some(({ bank_name }) => bank_name) ? isReady : isBankRequired;
  const orderedCandidates = [
    ...candidates.filter((candidate) => !isExcluded(candidate)),
    ...candidates.filter(isExcluded),
  ];
  return orderedCandidates.map((candidate, index) => ({
    ...candidate,
    index,
    isSelected: isPreselected(candidate),
  }));
}

export function filterRows(rows: ReviewRow[], filter: ReviewFilter): ReviewRow[] {
  if (filter === "all") return rows;
  return rows.filter((row) => FILTER_BY_STATUS[row.review_status] === filter);
}

export function setRowsSelected(
  rows: ReviewRow[],
  targetRows: ReviewRow[],
  isSelected: boolean,
): ReviewRow[] {
  const indexes = new Set(targetRows.map(({ index }) => index));
  return rows.map((row) => (indexes.has(row.index) ? { ...row, isSelected } : row));
}

/** A row that becomes ready is selected, and one that can no longer be imported is deselected. */
export function mergeReviewedRows(rows: ReviewRow[], reviewedRows: ReviewRow[]): ReviewRow[] {
  const reviewedRowsByIndex = new Map(reviewedRows.map((row) => [row.index, row]));
  return rows.map((row) => {
    const reviewedRow = reviewedRowsByIndex.get(row.index);
    if (!reviewedRow) return row;
    const isStatusUnchanged = reviewedRow.review_status === row.review_status;
    return {
      ...reviewedRow,
      isSelected: isStatusUnchanged ? row.isSelected : isReady(reviewedRow),
    };
  });
}
