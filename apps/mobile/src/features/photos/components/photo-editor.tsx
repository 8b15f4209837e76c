import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { showSuccessToast } from "@/shared/lib/toast";

import { PhotoField } from "./photo-field";
import { deleteAtmPhoto, resolvePhotoUrl, uploadAtmPhoto } from "../services/photos";

type PhotoEditorProps = { atmId: string; photoUrl: string | null };

/** Saves each change at once, then refetches the staff queries that supply `photoUrl`. */
export function PhotoEditor({ atmId, photoUrl }: PhotoEditorProps): ReactNode {
  const { t } = useTranslation();

  async function savePhoto(uri: string | null): Promise<void> {
    await (uri ? uploadAtmPhoto({ atmId, uri }) : deleteAtmPhoto(atmId));
    showSuccessToast(t(uri ? "photos.saved" : "photos.removed"));
  }

  return <PhotoField value={photoUrl && resolvePhotoUrl(photoUrl)} onChange={savePhoto} />;
}
