import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { IconButton } from "@/shared/components/ui/icon-button";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";

import { FileSheet } from "../components/file-sheet";
import { ImportReview } from "../components/import-review";
import type { ParsedFile } from "../lib/use-file-picker";
import { mapDataQuery } from "../services/imports";

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const isFileImport = useLocalSearchParams<{ source?: string }>().source === "file";
  const mapData = useQuery({ ...mapDataQuery, enabled: !isFileImport });
  const [file, setFile] = useState<ParsedFile | null>(null);
  const [isPickingFile, setIsPickingFile] = useState(isFileImport);
  const preview = file?.preview ?? mapData.data;
  const fileAction = { label: t("imports.file.title"), onPress: () => setIsPickingFile(true) };
  const header = {
    title: t("imports.title"),
    actions: <IconButton icon={Upload} {...fileAction} />,
  };

  return (
    <>
      {preview ? (
        <ImportReview
          key={file?.id}
          header={header}
          candidates={preview.candidates}
          file={file}
          onPickFile={fileAction.onPress}
        />
      ) : (
        <Screen {...header}>
          {isFileImport ? (
            <EmptyState
              icon={FileSpreadsheet}
              message={t("imports.file.none")}
              action={fileAction}
            />
          ) : (
            <QueryContent isPadded query={mapData}>
              {() => null}
            </QueryContent>
          )}
        </Screen>
      )}
      {isPickingFile && (
        <FileSheet
          isReplacingList={preview !== undefined}
          onParsed={setFile}
          onClose={() => setIsPickingFile(false)}
        />
      )}
    </>
  );
}
