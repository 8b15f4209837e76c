import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { Sheet } from "./sheet";
import { Typography } from "./typography";

type DiscardSheetProps = { onDiscard: () => void; onClose: () => void };

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("common.discard.title")}
      leading={<IconTile icon={PencilOff} tone="warning" />}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("common.discard.confirm")} variant="destructive" onPress={onDiscard} />
          <Button label={t("common.discard.keep")} onPress={onClose} />
        </>
      }
    >
      <Typography color="muted" className="py-2">
        {t("common.discard.message")}
      </Typography>
    </Sheet>
  );
}
