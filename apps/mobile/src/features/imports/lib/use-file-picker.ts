import type { ImportPreview } from "@laafi/api-types";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { t } from "i18next";

import { hasErrorCode } from "@/shared/lib/api/api-error";
import { getErrorMessage } from "@/shared/lib/api/error-message";
import { useSingleFlight } from "@/shared/lib/use-single-flight";

import { uploadImportFile } from "../services/imports";

export type ParsedFile = { id: string; name: string; preview: ImportPreview };

type FilePicker = {
  pickFile: () => Promise<void>;
  isPending: boolean;
  errorMessage: string | undefined;
};

async function pickAndUploadFile(): Promise<ParsedFile | null> {
  // No MIME filter: Android has no type for GeoJSON, and several for CSV.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  return { id: randomUUID(), name: asset.name, preview: await uploadImportFile(asset.uri) };
}

function getFileErrorMessage(error: Error): string {
  if (hasErrorCode(error, "payload_too_large")) return t("imports.file.tooLarge");
  return getErrorMessage(error);
}

/** `onParsed` is not called after unmount, so closing the sheet abandons the upload. */
export function useFilePicker(onParsed: (file: ParsedFile) => void): FilePicker {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: pickAndUploadFile });
  const onSuccess = (file: ParsedFile | null) => file && onParsed(file);
  return {
    // A rejection is rendered from `error`.
    pickFile: useSingleFlight(() => mutateAsync(undefined, { onSuccess }).catch(() => null)),
    isPending,
    errorMessage: error ? getFileErrorMessage(error) : undefined,
  };
}
