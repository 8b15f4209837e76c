import { t } from "i18next";
import { z } from "zod/v3";

import { createEmailSchema, getPasswordFieldError } from "@/features/auth/lib/credential-fields";
import { getFieldErrorCode } from "@/shared/lib/api/error-message";
import { getLanguage } from "@/shared/lib/i18n";
import { LANGUAGES, type Language } from "@/shared/lib/preferences";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { createOperator } from "../services/operators";

export const ACCESS_METHODS = ["invitation", "password"] as const;

export type NewOperatorValues = {
  email: string;
  bank_id: string;
  accessMethod: (typeof ACCESS_METHODS)[number];
  language: Language;
  password: string;
};

function createSchema(): z.ZodType<NewOperatorValues> {
  return z
    .object({
      email: createEmailSchema(),
      bank_id: z.string().min(1, t("errors.field.required")),
      accessMethod: z.enum(ACCESS_METHODS),
      language: z.enum(LANGUAGES),
      password: z.string(),
    })
    .refine(({ accessMethod, password }) => accessMethod === "invitation" || password !== "", {
      path: ["password"],
      message: t("errors.field.required"),
    });
}

export function useNewOperatorForm(): ApiForm<NewOperatorValues> {
  const closeScreen = useCloseScreen("/admin/operators");

  return useApiForm({
    schema: createSchema(),
    defaultValues: {
      email: "",
      bank_id: "",
      accessMethod: "invitation",
      language: getLanguage(),
      password: "",
    },
    sendValues: ({ accessMethod, password, ...fields }) =>
      createOperator(accessMethod === "password" ? { ...fields, password } : fields),
    getFieldError: (error) => {
      const emailErrorCode = getFieldErrorCode(error, "email");
      if (!emailErrorCode) return getPasswordFieldError(error, "password");
      const isTaken = emailErrorCode === "unique";
      return {
        name: "email",
        message: isTaken ? t("operatorAccounts.create.emailTaken") : t("auth.email.invalid"),
      };
    },
    onSuccess: ({ email, invitation_pending }) => {
      showSuccessToast(
        invitation_pending
          ? t("operatorAccounts.actions.resendInvitation.done", { email })
          : t("operatorAccounts.create.done", { email }),
      );
      closeScreen();
    },
  });
}
