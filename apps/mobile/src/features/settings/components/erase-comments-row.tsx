import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { eraseOwnComments } from "@/features/moderation/services/comments";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { ListRow } from "@/shared/components/ui/list-row";
import { showSuccessToast } from "@/shared/lib/toast";

export function EraseCommentsRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        title={t("settings.erase.row")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          title={t("settings.erase.title")}
          message={t("settings.erase.message")}
          confirmLabel={t("settings.erase.confirm")}
          isDestructive
          onConfirm={async () => {
            await eraseOwnComments();
            showSuccessToast(t("settings.erase.done"));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
