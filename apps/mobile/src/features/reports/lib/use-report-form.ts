import type { FaultReason, ReportKind } from "@laafi/api-types";
import { z } from "zod/v3";

import { FAULT_REASONS } from "@/features/atms/lib/fault-reasons";
import { createTextSchema } from "@/shared/lib/text-schema";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { showReportToast } from "./report-toast";
import { useIdempotencyKey } from "./use-idempotency-key";
import { sendReport } from "../services/reports";

export const MAX_COMMENT_LENGTH = 280;

export type ReportFormValues = { comment: string; faultReason: FaultReason | null };

export function useReportForm(options: {
  atmId: string;
  kind: ReportKind;
  onSent: () => void;
}): ApiForm<ReportFormValues> {
  const { atmId, kind, onSent } = options;
  const getIdempotencyKey = useIdempotencyKey();

  return useApiForm({
    schema: z.object({
      comment: createTextSchema(MAX_COMMENT_LENGTH),
      faultReason: z.enum(FAULT_REASONS).nullable(),
    }),
    defaultValues: { comment: "", faultReason: null },
    sendValues: ({ comment, faultReason }) => {
      const report = { atm_id: atmId, kind, comment: comment || null, fault_reason: faultReason };
      return sendReport(report, getIdempotencyKey(report));
    },
    onSuccess: ({ state }) => {
      onSent();
      showReportToast(kind, state);
    },
  });
}
