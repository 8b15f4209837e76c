import type { QueueReport } from "@laafi/api-types";
import Ban from "lucide-react-native/icons/ban";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { OptionRow } from "@/shared/components/ui/option-row";
import { showSuccessToast } from "@/shared/lib/toast";

import { blockDevice } from "../services/admin";

function BlockSheet({ report, onClose }: { report: QueueReport; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [shouldVoidReports, setShouldVoidReports] = useState(false);
  return (
    <ConfirmSheet
      icon={Ban}
      title={t("moderation.block.title")}
      subtitle={report.comment ?? report.atm_name}
      message={t("moderation.block.message")}
      confirmLabel={t("moderation.block.confirm")}
      isDestructive
      onConfirm={async () => {
        await blockDevice({ report_id: report.id, void_reports: shouldVoidReports });
        showSuccessToast(t("moderation.block.done"));
      }}
      onClose={onClose}
    >
      <OptionRow
        role="checkbox"
        title={t("moderation.block.voidOption")}
        subtitle={t("moderation.block.voidDescription")}
        isChecked={shouldVoidReports}
        onPress={() => setShouldVoidReports(!shouldVoidReports)}
      />
    </ConfirmSheet>
  );
}

export function BlockButton({ report }: { report: QueueReport }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("moderation.block.action");
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}, ${report.atm_name}`}
        variant="neutral"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <BlockSheet report={report} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
