import type { ImportCandidate } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { showErrorToast } from "@/shared/lib/toast";

import { findAffectedRows } from "./affected-rows";
import {
  createReviewRows,
  mergeReviewedRows,
  setRowsSelected,
  type ReviewRow,
} from "./review-rows";
import { fetchReviews } from "../services/imports";

type BankAssignment = { targetRows: ReviewRow[]; bankId: string };

export type Review = {
  rows: ReviewRow[];
  hasChanges: boolean;
  selectRows: (targetRows: ReviewRow[], isSelected: boolean) => void;
  saveRow: (editedRow: ReviewRow) => Promise<void>;
  assignBank: (assignment: BankAssignment) => void;
  isAssigningBank: boolean;
};

/** The admin's working copy of `candidates`. The server reviews each edit and saves nothing. */
export function useReview(candidates: ImportCandidate[]): Review {
  const [initialRows] = useState(() => createReviewRows(candidates));
  const [rows, setRows] = useState(initialRows);

  const selectRows = useCallback((targetRows: ReviewRow[], isSelected: boolean) => {
    setRows((currentRows) => setRowsSelected(currentRows, targetRows, isSelected));
  }, []);

  async function reviewRows(editedRows: ReviewRow[]): Promise<void> {
    const reviews = await fetchReviews(editedRows);
    const reviewedRows = editedRows.map((row, index) => ({ ...row, ...reviews[index] }));
    setRows((currentRows) => mergeReviewedRows(currentRows, reviewedRows));
  }

  const assignment = useMutation({
    mutationFn: ({ targetRows, bankId }: BankAssignment) => {
      const targets = new Set(targetRows);
      return reviewRows(rows.map((row) => (targets.has(row) ? { ...row, bank_id: bankId } : row)));
    },
    onError: showErrorToast,
  });

  return {
    rows,
    hasChanges: rows !== initialRows,
    selectRows,
    saveRow: (editedRow) => reviewRows(findAffectedRows(rows, editedRow)),
    assignBank: assignment.mutate,
    isAssigningBank: assignment.isPending,
  };
}
