import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Banner } from "@/shared/components/ui/banner";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { Typography } from "@/shared/components/ui/typography";
import { joinDetails } from "@/shared/lib/text";

import { AssignBankButton } from "./assign-bank-button";
import { CandidateRow } from "./candidate-row";
import { CandidateSheet } from "./candidate-sheet";
import { FilterChips } from "./filter-chips";
import { SelectAllCheckbox } from "./select-all-checkbox";
import {
  filterRows,
  isReady,
  isSelectable,
  type ReviewFilter,
  type ReviewRow,
} from "../lib/review-rows";
import type { ParsedFile } from "../lib/use-file-picker";
import type { Review } from "../lib/use-review";

type ListHeaderProps = { review: Review; file: ParsedFile | null; rows: ReviewRow[] };

function ListHeader({ review, file, rows }: ListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const selectableRows = rows.filter(isSelectable);
  const selectedRows = review.rows.filter((row) => row.isSelected);
  const count = file?.preview.skipped_row_count ?? 0;
  return (
    <View className="pt-1">
      {file && (
        <Banner
          icon={FileSpreadsheet}
          tone="muted"
          message={joinDetails([file.name, count > 0 && t("imports.skipped", { count })])}
        />
      )}
      {selectableRows.length > 0 && (
        <View className="flex-row flex-wrap items-center border-b border-divider">
          <SelectAllCheckbox rows={selectableRows} onSelect={review.selectRows} />
          {file && selectedRows.every(isReady) && (
            <AssignBankButton
              isCompact
              variant="text"
              label={t("imports.changeBank")}
              review={review}
              targetRows={selectedRows}
            />
          )}
        </View>
      )}
    </View>
  );
}

type CandidateListProps = { review: Review; file: ParsedFile | null; onPickFile: () => void };

export function CandidateList({ review, file, onPickFile }: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReviewFilter>("all");
  const [openRow, setOpenRow] = useState<ReviewRow | null>(null);
  const rows = filterRows(review.rows, filter);
  const isFiltered = filter !== "all";
  const showAllAction = { label: t("imports.showAll"), onPress: () => setFilter("all") };
  const fileAction = { label: t("imports.file.chooseAnother"), onPress: onPickFile };

  return (
    // A bank assignment rewrites every row, and would undo an edit made while it is in progress.
    <View pointerEvents={review.isAssigningBank ? "none" : "auto"} className="flex-1">
      {review.rows.length > 0 && (
        <FilterChips rows={review.rows} value={filter} onChange={setFilter} />
      )}
      <FlatList
        key={filter}
        data={rows}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item }) => (
          <CandidateRow
            row={item}
            isFromFile={file !== null}
            onSelect={review.selectRows}
            onOpen={setOpenRow}
          />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20 }}
        ListHeaderComponent={<ListHeader review={review} file={file} rows={rows} />}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            message={t(isFiltered ? "imports.noMatch" : "imports.empty")}
            action={isFiltered ? showAllAction : fileAction}
          />
        }
        ListFooterComponent={
          file ? null : (
            <Typography variant="meta" color="muted" className="py-4 text-center">
              {t("imports.attribution")}
            </Typography>
          )
        }
      />
      {openRow && (
        <CandidateSheet row={openRow} onSave={review.saveRow} onClose={() => setOpenRow(null)} />
      )}
    </View>
  );
}
