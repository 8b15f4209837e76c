import { t } from "i18next";
import { z } from "zod/v3";

import { getFieldErrorCode } from "@/shared/lib/api/error-message";

const passwordErrorCodeSchema = z.enum([
  "password_incorrect",
  "password_too_short",
  "password_too_common",
  "password_entirely_numeric",
  "password_too_similar",
]);

export function createEmailSchema(): z.ZodString {
  return z.string().trim().min(1, t("errors.field.required")).email(t("auth.email.invalid"));
}

/** Strength is the server's rule: see getPasswordFieldError. */
export function createPasswordSchema(): z.ZodString {
  return z.string().min(1, t("errors.field.required"));
}

export function getPasswordFieldError<Name extends string>(
  error: Error,
  name: Name,
): { name: Name; message: string } | undefined {
  const { data: code } = passwordErrorCodeSchema.safeParse(getFieldErrorCode(error, name));
  return code && { name, message: t(`auth.password.errors.${code}`) };
}
