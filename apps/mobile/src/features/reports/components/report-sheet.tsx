import type { Atm, ReportKind } from "@laafi/api-types";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { DiscardSheet } from "@/shared/components/ui/discard-sheet";
import { IconTile } from "@/shared/components/ui/icon-tile";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Sheet } from "@/shared/components/ui/sheet";

import { CommentField } from "./comment-field";
import { FaultReasonChips } from "./fault-reason-chips";
import { useReportForm } from "../lib/use-report-form";

export type ReportDraft = { atm: Atm; kind: ReportKind };

type ReportSheetProps = ReportDraft & { onClose: () => void; onSent?: () => void };

export function ReportSheet({ atm, kind, onClose, onSent = onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = useReportForm({
    atmId: atm.id,
    kind,
    onSent,
  });
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isFault = kind === "fault";

  function requestClose(): void {
    // Closing would not cancel the request, and would hide its failure.
    if (isSubmitting) return;
    if (form.getValues("comment").trim() === "") onClose();
    else setIsDiscardOpen(true);
  }

  return (
    <Sheet
      title={t(`reports.action.${kind}`)}
      subtitle={atm.name}
      leading={<IconTile icon={isFault ? X : Check} tone={isFault ? "error" : "ok"} />}
      onClose={requestClose}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button label={t("reports.send")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-2 pt-2">
        {isFault && <FaultReasonChips control={form.control} />}
        <CommentField control={form.control} />
      </View>
      {isDiscardOpen && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
      )}
    </Sheet>
  );
}
