import type { FaultReason, ReportKind } from "@laafi/api-types";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { FAULT_REASONS } from "@/features/atms/lib/fault-reasons";
import { countCharacters } from "@/shared/lib/text";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { showReportToast } from "./report-toast";
import { sendReport } from "../services/reports";

export const MAX_COMMENT_LENGTH = 280;

export type ReportFormValues = { comment: string; faultReason: FaultReason | null };

export function useReportForm(options: {
  atmId: string;
  kind: ReportKind;
  onSent: () => void;
}): ApiForm<ReportFormValues> {
  const { atmId, kind, onSent } = options;
  const { t } = useTranslation();
  const [idempotencyKey] = useState(randomUUID);

  return useApiForm({
    schema: z.object({
      comment: z
        .string()
        .trim()
        .refine(
          (comment) => countCharacters(comment) <= MAX_COMMENT_LENGTH,
          t("errors.field.maxLength", { max: MAX_COMMENT_LENGTH }),
        ),
      faultReason: z.enum(FAULT_REASONS).nullable(),
    }),
    defaultValues: { comment: "", faultReason: null },
    sendValues: ({ comment, faultReason }) =>
      sendReport(
        { atm_id: atmId, kind, comment: comment || null, fault_reason: faultReason },
        idempotencyKey,
      ),
    onSuccess: ({ state }) => {
      onSent();
      showReportToast(kind, state);
    },
  });
}
