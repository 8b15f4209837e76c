import type { FaultReason, ReportKind } from "@laafi/api-types";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { z } from "zod/v3";

import { FAULT_REASONS } from "@/features/atms/lib/fault-reasons";
import { createTextSchema } from "@/shared/lib/text-schema";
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
  const [idempotencyKey] = useState(randomUUID);

  return useApiForm({
    schema: z.object({
      comment: createTextSchema(MAX_COMMENT_LENGTH),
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
