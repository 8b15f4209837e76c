import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { RowText } from "@/shared/components/ui/list-row";

import { PhotoSheet } from "./photo-sheet";
import { PhotoThumbnail } from "./photo-thumbnail";

type PhotoFieldProps = {
  /** The URI of the current photo. */
  value: string | null;
  /** Receives a local URI, or null for a removal. The sheet shows the error when this rejects. */
  onChange: (uri: string | null) => unknown;
};

export function PhotoField({ value, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-14 flex-row items-center gap-3.5 active:opacity-60"
      >
        <PhotoThumbnail uri={value} />
        <RowText title={t(value ? "photos.change" : "photos.add")} subtitle={t("photos.purpose")} />
      </Pressable>
      {isSheetOpen && (
        <PhotoSheet uri={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
