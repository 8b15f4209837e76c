import type { BlockedTermRequest } from "@laafi/api-types";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { getFieldErrorCode } from "@/shared/lib/api/error-message";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { addBlockedTerm } from "../services/admin";

const MAX_TERM_LENGTH = 60;

export function useBlockedTermForm(): ApiForm<BlockedTermRequest> {
  const { t } = useTranslation();
  const apiForm: ApiForm<BlockedTermRequest> = useApiForm({
    schema: z.object({
      term: z
        .string()
        .trim()
        .min(1, t("errors.field.required"))
        .max(MAX_TERM_LENGTH, t("errors.field.maxLength", { max: MAX_TERM_LENGTH })),
    }),
    defaultValues: { term: "" },
    sendValues: addBlockedTerm,
    onSuccess: () => {
      apiForm.form.resetField("term");
      showSuccessToast(t("moderation.terms.added"));
    },
    getFieldError: (error) => {
      const code = getFieldErrorCode(error, "term");
      if (code !== "unique" && code !== "no_words") return undefined;
      return { name: "term", message: t(`moderation.terms.errors.${code}`) };
    },
  });
  return apiForm;
}
