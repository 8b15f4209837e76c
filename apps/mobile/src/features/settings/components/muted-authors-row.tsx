import { useQuery } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { muteSummaryQuery, unmuteAllAuthors } from "@/features/moderation/services/comments";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { ListRow } from "@/shared/components/ui/list-row";
import { formatNumber } from "@/shared/lib/format";
import { showSuccessToast } from "@/shared/lib/toast";

/** Renders nothing until the server reports a mute to undo. */
export function MutedAuthorsRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = useQuery(muteSummaryQuery).data?.muted_author_count;
  if (!count) return null;

  return (
    <>
      <ListRow
        icon={EyeOff}
        title={t("settings.mutes.row")}
        value={formatNumber(count)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Eye}
          title={t("settings.mutes.title", { count })}
          message={t("settings.mutes.message", { count })}
          confirmLabel={t("settings.mutes.confirm")}
          onConfirm={async () => {
            await unmuteAllAuthors();
            showSuccessToast(t("settings.mutes.done"));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
