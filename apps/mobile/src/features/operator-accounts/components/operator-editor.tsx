import type { OperatorAccount } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BankField } from "@/features/banks/components/bank-field";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { InlineError } from "@/shared/components/ui/inline-error";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Typography } from "@/shared/components/ui/typography";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { OperatorActions } from "./operator-actions";
import { OperatorStatusBadge } from "./operator-status-badge";
import { useAssignmentForm } from "../lib/use-assignment-form";

export function OperatorEditor({ operator }: { operator: OperatorAccount }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } =
    useAssignmentForm(operator);
  const { field, fieldState } = useController({ control: form.control, name: "bank_id" });
  const time = operator.last_login && formatCalendarTime(Date.parse(operator.last_login), now);

  return (
    <>
      <Typography variant="section" className="pt-2">
        {operator.email}
      </Typography>
      <View className="flex-row flex-wrap items-center gap-2 pb-6 pt-2">
        <OperatorStatusBadge operator={operator} />
        <Typography variant="label" color="muted" className="shrink">
          {time
            ? t("operatorAccounts.detail.lastSignIn", { time })
            : t("operatorAccounts.detail.neverSignedIn")}
        </Typography>
      </View>
      <View className="gap-3">
        <BankField value={field.value} onChange={field.onChange} />
        <InlineError message={errorMessage} />
        {fieldState.isDirty && (
          <Button label={t("common.save")} isLoading={isSubmitting} onPress={submit} />
        )}
      </View>
      <SectionTitle title={t("operatorAccounts.create.access")} />
      <OperatorActions operator={operator} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
