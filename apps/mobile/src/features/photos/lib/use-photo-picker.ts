import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { getErrorMessage } from "@/shared/lib/api/error-message";
import { useSingleFlight } from "@/shared/lib/use-single-flight";

import { CameraPermissionError, pickPhoto, type PhotoSource } from "./pick-photo";

type PhotoPicker = {
  takePhoto: () => Promise<void>;
  choosePhoto: () => Promise<void>;
  /** Saves the same photo again. Defined after a failed save. */
  retrySave: (() => void) | undefined;
  isSaving: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
};

function getPhotoErrorMessage(error: Error): string {
  return error instanceof CameraPermissionError ? t("photos.cameraDenied") : getErrorMessage(error);
}

export function usePhotoPicker(savePhoto: (uri: string) => Promise<void>): PhotoPicker {
  const saving = useMutation({ mutationFn: (uri: string) => savePhoto(uri) });
  const picking = useMutation({ mutationFn: pickPhoto, onMutate: saving.reset });

  async function pickAndSave(source: PhotoSource): Promise<void> {
    // A rejection is rendered from picking.error.
    const uri = await picking.mutateAsync(source).catch(() => null);
    if (uri) saving.mutate(uri);
  }

  const error = picking.error ?? saving.error;
  return {
    takePhoto: useSingleFlight(() => pickAndSave("camera")),
    choosePhoto: useSingleFlight(() => pickAndSave("library")),
    retrySave: saving.isError ? () => saving.mutate(saving.variables) : undefined,
    isSaving: saving.isPending,
    isCameraDenied: error instanceof CameraPermissionError,
    errorMessage: error ? getPhotoErrorMessage(error) : undefined,
  };
}
