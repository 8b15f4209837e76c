import type { ImportCandidate, ImportResult } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { Screen } from "@/shared/components/ui/screen";
import type { ScreenHeaderProps } from "@/shared/components/ui/screen-header";
import { Typography } from "@/shared/components/ui/typography";
import { joinDetails } from "@/shared/lib/text";
import { showSuccessToast } from "@/shared/lib/toast";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { AssignBankButton } from "./assign-bank-button";
import { CandidateList } from "./candidate-list";
import { ConfirmImportSheet } from "./confirm-import-sheet";
import { isBankRequired, isReady } from "../lib/review-rows";
import type { ParsedFile } from "../lib/use-file-picker";
import { useReview } from "../lib/use-review";
import { importCandidates } from "../services/imports";

type ImportReviewProps = {
  header: ScreenHeaderProps;
  candidates: ImportCandidate[];
  /** Null for the bundled map data. */
  file: ParsedFile | null;
  onPickFile: () => void;
};

export function ImportReview({ header, candidates, ...listProps }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/admin");
  const review = useReview(candidates);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync, isPending, isSuccess } = useMutation({ mutationFn: importCandidates });
  const selectedRows = review.rows.filter((row) => row.isSelected);
  const readyRows = selectedRows.filter(isReady);
  const rowsWithoutBank = selectedRows.filter(isBankRequired);

  function finishImport({ created_count, duplicate_count }: ImportResult): void {
    showSuccessToast(
      joinDetails([
        t("imports.result.created", { count: created_count }),
        duplicate_count > 0 && t("imports.result.duplicates", { count: duplicate_count }),
      ]),
    );
    closeScreen();
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          {rowsWithoutBank.length > 0 ? (
            <AssignBankButton
              variant={readyRows.length > 0 ? "soft" : "primary"}
              label={t("imports.chooseBank", { count: rowsWithoutBank.length })}
              review={review}
              targetRows={rowsWithoutBank}
            />
          ) : (
            <Typography
              variant="meta"
              color="muted"

              className="text-center"
            >
              {t("imports.nothingSaved")}
            </Typography>
          )}
          {(readyRows.length > 0 || selectedRows.length === 0) && (
            <Button
              label={t("imports.submit", { count: readyRows.length })}
              isDisabled={readyRows.length === 0 || review.isAssigningBank}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }
    >
      <CandidateList review={review} {...listProps} />
      {isConfirming && (
        <ConfirmImportSheet
          rows={readyRows}
          omittedCount={review.rows.length - readyRows.length}
          onConfirm={() => mutateAsync(readyRows, { onSuccess: finishImport })}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={review.hasChanges && !isPending && !isSuccess} />
    </Screen>
  );
}
