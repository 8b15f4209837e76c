import type { PasswordChangeRequest } from "@laafi/api-types";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { createPasswordSchema, getPasswordFieldError } from "./credential-fields";
import { changePassword } from "../services/credentials";

export function useChangePasswordForm(): ApiForm<PasswordChangeRequest> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/account");
  return useApiForm({
    schema: z.object({
      current_password: createPasswordSchema(),
      new_password: createPasswordSchema(),
    }),
    defaultValues: { current_password: "", new_password: "" },
    sendValues: changePassword,
    getFieldError: (error) =>
      getPasswordFieldError(error, "current_password") ??
      getPasswordFieldError(error, "new_password"),
    onSuccess: () => {
      showSuccessToast(t("auth.changePassword.done"));
      closeScreen();
    },
  });
}
