import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmailField } from "@/features/auth/components/email-field";
import { BankField } from "@/features/banks/components/bank-field";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SectionTitle } from "@/shared/components/ui/section-title";

import { AccessFields } from "../components/access-fields";
import { useNewOperatorForm } from "../lib/use-new-operator-form";

export function NewOperatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } = useNewOperatorForm();
  const { control } = form;
  const accessMethod = useWatch({ control, name: "accessMethod" });

  return (
    <ScrollScreen
      title={t("operatorAccounts.create.title")}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={t(`operatorAccounts.create.submit.${accessMethod}`)}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <View className="gap-4">
        <EmailField control={control} name="email" autoComplete="off" />
        <BankField control={control} name="bank_id" />
      </View>
      <SectionTitle title={t("operatorAccounts.create.access")} />
      <AccessFields control={control} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScrollScreen>
  );
}
