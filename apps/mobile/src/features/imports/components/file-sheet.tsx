import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { IconTile } from "@/shared/components/ui/icon-tile";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ListRow } from "@/shared/components/ui/list-row";
import { Sheet } from "@/shared/components/ui/sheet";
import { Typography } from "@/shared/components/ui/typography";

import { useFilePicker, type ParsedFile } from "../lib/use-file-picker";

const REQUIREMENTS = ["formats", "requiredColumns", "optionalColumns"] as const;

type FileSheetProps = {
  isReplacingList: boolean;
  onParsed: (file: ParsedFile) => void;
  onClose: () => void;
};

export function FileSheet({ isReplacingList, onParsed, onClose }: FileSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickFile, isPending, errorMessage } = useFilePicker((file) => {
    onParsed(file);
    onClose();
  });

  return (
    <Sheet
      title={t("imports.file.title")}
      leading={<IconTile icon={FileSpreadsheet} />}
      onClose={onClose}
      footer={<Button label={t("imports.file.choose")} isLoading={isPending} onPress={pickFile} />}
    >
      <InlineError message={errorMessage} />
      {REQUIREMENTS.map((requirement) => (
        <ListRow
          key={requirement}
          title={t(`imports.file.${requirement}.title`)}
          subtitle={t(`imports.file.${requirement}.description`)}
        />
      ))}
      {isReplacingList && (
        <Typography variant="label" color="muted" className="pt-3">
          {t("imports.file.replacesList")}
        </Typography>
      )}
    </Sheet>
  );
}
