import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ListRow } from "@/shared/components/ui/list-row";
import { Sheet } from "@/shared/components/ui/sheet";

import { FullPhoto } from "./full-photo";
import { usePhotoPicker } from "../lib/use-photo-picker";

type PhotoSheetProps = {
  uri: string | null;
  onChange: (uri: string | null) => unknown;
  onClose: () => void;
};

/** Stays open under the system picker: iOS cannot present one while a modal is closing. */
export function PhotoSheet({ uri, onChange, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);

  async function changePhoto(newUri: string | null): Promise<void> {
    await onChange(newUri);
    onClose();
  }
  const picker = usePhotoPicker(changePhoto);

  return (
    <Sheet
      title={t("photos.title")}
      subtitle={t("photos.advice")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <InlineError message={picker.errorMessage} />
          {picker.isCameraDenied && (
            <Button
              variant="soft"
              label={t("photos.openSettings")}
              onPress={() => Linking.openSettings()}
            />
          )}
          {(picker.isSaving || picker.retrySave) && (
            <Button
              label={t(picker.isSaving ? "photos.uploading" : "common.retry")}
              isLoading={picker.isSaving}
              onPress={() => picker.retrySave?.()}
            />
          )}
        </>
      }
    >
      {!picker.isSaving && (
        <>
          {uri ? <FullPhoto uri={uri} label={t("photos.title")} className="h-44" /> : null}
          <ListRow icon={Camera} title={t("photos.take")} onPress={picker.takePhoto} />
          <ListRow icon={Images} title={t("photos.choose")} onPress={picker.choosePhoto} />
          {uri ? (
            <ListRow
              isDestructive
              icon={Trash}
              title={t("photos.remove.action")}
              onPress={() => setIsRemoving(true)}
            />
          ) : null}
        </>
      )}
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t("photos.remove.title")}
          message={t("photos.remove.message")}
          confirmLabel={t("photos.remove.confirm")}
          onConfirm={() => changePhoto(null)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
