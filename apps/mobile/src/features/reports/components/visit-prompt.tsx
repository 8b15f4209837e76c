import type { Atm, ReportKind } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import Banknote from "lucide-react-native/icons/banknote";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAtm, useStaleCause } from "@/features/atms/lib/use-atm-data";
import { Button } from "@/shared/components/ui/button";
import { IconTile } from "@/shared/components/ui/icon-tile";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Sheet } from "@/shared/components/ui/sheet";
import { getErrorMessage } from "@/shared/lib/api/error-message";
import { useIsForeground } from "@/shared/lib/use-is-foreground";

import { REPORT_ACTIONS } from "../lib/report-actions";
import { showReportToast } from "../lib/report-toast";
import { useIdempotencyKey } from "../lib/use-idempotency-key";
import {
  closeVisitQuestion,
  hideVisitQuestion,
  openVisitQuestionIfDue,
  useVisitQuestion,
} from "../lib/visit-question";
import { sendReport } from "../services/reports";

/** "Yes" comes first. */
const ANSWERS = [...REPORT_ACTIONS].reverse();

function VisitSheet({ atm }: { atm: Atm }): ReactNode {
  const { t } = useTranslation();
  const getIdempotencyKey = useIdempotencyKey();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (kind: ReportKind) => {
      const report = { atm_id: atm.id, kind };
      return sendReport(report, getIdempotencyKey(report));
    },
    onSuccess: ({ state }, kind) => {
      closeVisitQuestion();
      showReportToast(kind, state);
    },
  });
  return (
    <Sheet
      title={t("reports.visit.title")}
      subtitle={atm.name}
      leading={<IconTile icon={Banknote} />}
      closeLabel={t("reports.visit.dismiss")}
      onClose={closeVisitQuestion}
      footer={
        <>
          <InlineError message={error ? getErrorMessage(error) : undefined} />
          {ANSWERS.map(({ kind, variant, icon }) => (
            <Button
              key={kind}
              variant={variant}
              icon={icon}
              label={t(`reports.visit.${kind}`)}
              isLoading={isPending && variables === kind}
              isDisabled={isPending && variables !== kind}
              onPress={() => mutate(kind)}
            />
          ))}
        </>
      }
    />
  );
}

/** Asks "Did it work?" when the user comes back from the maps app. */
export function VisitPrompt(): ReactNode {
  const isForeground = useIsForeground();
  const atm = useAtm(useVisitQuestion((question) => question.atmId));
  const canReport = useStaleCause() === null;
  useEffect(() => {
    if (isForeground && canReport) openVisitQuestionIfDue();
    else hideVisitQuestion();
  }, [isForeground, canReport]);
  return atm ? <VisitSheet atm={atm} /> : null;
}
