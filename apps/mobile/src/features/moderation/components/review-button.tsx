import type { QueueReport } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { showErrorToast, showSuccessToast } from "@/shared/lib/toast";

import { reviewComment } from "../services/admin";

/** "keep" dismisses the flags of a comment that is still visible. */
type ReviewButtonProps = { report: QueueReport; decision: "hide" | "restore" | "keep" };

export function ReviewButton({ report, decision }: ReviewButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`moderation.review.${decision}.action`);
  const mutation = useMutation({
    mutationFn: () => reviewComment(report.id, decision === "hide"),
    onSuccess: () => showSuccessToast(t(`moderation.review.${decision}.done`)),
    onError: showErrorToast,
  });

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${report.atm_name}`}
      variant="soft"
      isCompact
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
