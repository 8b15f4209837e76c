import type { Bank } from "@laafi/api-types";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { getFieldErrorCode } from "@/shared/lib/api/error-message";
import { createRequiredTextSchema, createTextSchema } from "@/shared/lib/text-schema";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { saveBank } from "../services/banks";

const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_NAME_LENGTH = 5;

export function useBankForm(
  bank: Bank | undefined,
  onSaved: (bank: Bank) => void,
): ApiForm<{ name: string; short_name: string }> {
  const { t } = useTranslation();
  return useApiForm({
    schema: z.object({
      name: createRequiredTextSchema(MAX_NAME_LENGTH),
      short_name: createTextSchema(MAX_SHORT_NAME_LENGTH),
    }),
    defaultValues: { name: bank?.name ?? "", short_name: bank?.short_name ?? "" },
    sendValues: (values) => saveBank(bank?.id, values),
    onSuccess: (savedBank) => {
      showSuccessToast(t("banks.saved", { name: savedBank.name }));
      onSaved(savedBank);
    },
    getFieldError: (error) =>
      getFieldErrorCode(error, "name") === "unique"
        ? { name: "name", message: t("banks.form.nameTaken") }
        : undefined,
  });
}
