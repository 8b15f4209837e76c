import { useQuery } from "@tanstack/react-query";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components/ui/icon-button";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";

import { FileSheet } from "../components/file-sheet";
import { ImportReview } from "../components/import-review";
import type { ParsedFile } from "../lib/use-file-picker";
import { mapDataQuery } from "../services/imports";

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const mapData = useQuery(mapDataQuery);
  const [file, setFile] = useState<ParsedFile | null>(null);
  const [isPickingFile, setIsPickingFile] = useState(false);
  const preview = file?.preview ?? mapData.data;
  const header = {
    title: t("imports.title"),
    actions: (
      <IconButton
        icon={Upload}
        label={t("imports.file.title")}
        onPress={() => setIsPickingFile(true)}
      />
    ),
  };

  return (
    <>
      {preview ? (
        <ImportReview key={file?.id} header={header} candidates={preview.candidates} file={file} />
      ) : (
        <Screen {...header}>
          <QueryContent isPadded query={mapData}>
            {() => null}
          </QueryContent>
        </Screen>
      )}
      {isPickingFile && <FileSheet onParsed={setFile} onClose={() => setIsPickingFile(false)} />}
    </>
  );
}
