import type { Bank } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BankPickerSheet } from "@/features/banks/components/bank-picker-sheet";
import { Button } from "@/shared/components/ui/button";
import { showErrorToast } from "@/shared/lib/toast";

import { shareReportExport, type PeriodDays } from "../services/statistics";

/** An export covers one bank, so the button first asks for one when `bank` is null. */
export function ExportButton({ bank, days }: { bank: Bank | null; days: PeriodDays }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { mutate: exportReports, isPending } = useMutation({
    mutationFn: (exportedBank: Bank) => shareReportExport(exportedBank, days),
    onError: showErrorToast,
  });

  return (
    <>
      <Button
        icon={Share}
        label={t("statistics.export.action")}
        isLoading={isPending}
        onPress={() => (bank ? exportReports(bank) : setIsPicking(true))}
      />
      {isPicking && (
        <BankPickerSheet onSelect={exportReports} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
