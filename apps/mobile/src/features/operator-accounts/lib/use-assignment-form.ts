import type { OperatorAccount } from "@laafi/api-types";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { updateOperator } from "../services/operators";

export function useAssignmentForm(operator: OperatorAccount): ApiForm<{ bank_id: string }> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/admin/operators");
  return useApiForm({
    schema: z.object({ bank_id: z.string() }),
    defaultValues: { bank_id: operator.bank.id },
    sendValues: (values) => updateOperator(operator.id, values),
    onSuccess: ({ bank }) => {
      showSuccessToast(t("operatorAccounts.detail.reassigned", { bank: bank.name }));
      closeScreen();
    },
  });
}
