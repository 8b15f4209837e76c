import type { OperatorAccount } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BankField } from "@/features/banks/components/bank-field";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Typography } from "@/shared/components/ui/typography";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { OperatorActions } from "./operator-actions";
import { OperatorStatusBadge } from "./operator-status-badge";
import { useAssignmentForm } from "../lib/use-assignment-form";

type OperatorEditorProps = { title: string; operator: OperatorAccount };

export function OperatorEditor({ title, operator }: OperatorEditorProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } =
    useAssignmentForm(operator);
  const time = operator.last_login && formatCalendarTime(Date.parse(operator.last_login), now);

  return (
    <ScrollScreen
      title={title}
      footer={
        form.formState.isDirty && (
          <>
            <InlineError message={errorMessage} />
            <Button label={t("common.save")} isLoading={isSubmitting} onPress={submit} />
          </>
        )
      }
    >
      <Typography role="heading" variant="section" className="pt-2">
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
      <BankField control={form.control} name="bank_id" />
      <SectionTitle title={t("operatorAccounts.create.access")} />
      <OperatorActions operator={operator} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScrollScreen>
  );
}
