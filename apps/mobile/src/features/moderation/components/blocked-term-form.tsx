import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";

import { useBlockedTermForm } from "../lib/use-blocked-term-form";

export function BlockedTermForm(): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = useBlockedTermForm();
  return (
    <View className="gap-3 py-3">
      <FormTextField
        control={form.control}
        name="term"
        label={t("moderation.terms.label")}
        hint={t("moderation.terms.hint")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError message={errorMessage} />
      <Button
        icon={Plus}
        label={t("moderation.terms.add")}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </View>
  );
}
