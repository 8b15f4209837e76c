import Building from "lucide-react-native/icons/building";
import Download from "lucide-react-native/icons/download";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { ListRow } from "@/shared/components/ui/list-row";

import type { ReviewRow } from "../lib/review-rows";

type ConfirmImportSheetProps = {
  rows: ReviewRow[];
  omittedCount: number;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
};

export function ConfirmImportSheet(props: ConfirmImportSheetProps): ReactNode {
  const { rows, omittedCount, ...sheetProps } = props;
  const { t } = useTranslation();
  const newBankNames = new Set(rows.filter((row) => !row.bank_id).map((row) => row.bank_name));
  const branchCount = rows.filter((row) => row.is_branch).length;

  return (
    <ConfirmSheet
      icon={Download}
      title={t("imports.confirm.title", { count: rows.length })}
      subtitle={
        omittedCount > 0 ? t("imports.confirm.omitted", { count: omittedCount }) : undefined
      }
      message={t("imports.confirm.message")}
      confirmLabel={t("imports.confirm.action")}
      {...sheetProps}
    >
      {branchCount > 0 && (
        <ListRow
          icon={Building}
          title={t("imports.confirm.branches", { count: branchCount })}
          subtitle={t("imports.confirm.branchWarning")}
        />
      )}
      {newBankNames.size > 0 && (
        <ListRow
          icon={Landmark}
          title={t("imports.confirm.newBanks", { count: newBankNames.size })}
          subtitle={[...newBankNames].join(", ")}
        />
      )}
    </ConfirmSheet>
  );
}
