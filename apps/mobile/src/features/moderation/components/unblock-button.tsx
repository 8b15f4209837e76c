import Smartphone from "lucide-react-native/icons/smartphone";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { showSuccessToast } from "@/shared/lib/toast";

import { unblockDevice } from "../services/admin";

/** A device has no name, so `subject` identifies the row that holds the button. */
type UnblockButtonProps = { blockId: string; subject: string };

export function UnblockButton({ blockId, subject }: UnblockButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("moderation.unblock.action");
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}, ${subject}`}
        variant="neutral"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Smartphone}
          title={t("moderation.unblock.title")}
          subtitle={subject}
          message={t("moderation.unblock.message")}
          confirmLabel={t("moderation.unblock.confirm")}
          onConfirm={async () => {
            await unblockDevice(blockId);
            showSuccessToast(t("moderation.unblock.done"));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
