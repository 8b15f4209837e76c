import type { BlockedTermRequest } from "@laafi/api-types";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";
import type { ApiForm } from "@/shared/lib/use-api-form";

export function BlockedTermForm(props: ApiForm<BlockedTermRequest>): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = props;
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
    </View>
  );
}
