import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/shared/components/ui/form-text-field";

export function EmailField<Input extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Input, Output>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.email.label")}
      placeholder={t("auth.email.placeholder")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
