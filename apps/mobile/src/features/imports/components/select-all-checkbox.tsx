import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { CheckIndicator } from "@/shared/components/ui/check-indicator";
import { Typography } from "@/shared/components/ui/typography";
import { playHaptic } from "@/shared/lib/haptics";

import type { ReviewRow } from "../lib/review-rows";
import type { Review } from "../lib/use-review";

type SelectAllCheckboxProps = { rows: ReviewRow[]; onSelect: Review["selectRows"] };

export function SelectAllCheckbox({ rows, onSelect }: SelectAllCheckboxProps): ReactNode {
  const { t } = useTranslation();
  const isChecked = rows.every((row) => row.isSelected);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playHaptic("selection");
        onSelect(rows, !isChecked);
      }}
      className="min-h-12 max-w-full grow flex-row items-center gap-5 pl-1 active:opacity-60"
    >
      <CheckIndicator shape="checkbox" isChecked={isChecked} />
      <Typography variant="chip" color="muted" className="shrink">
        {t("imports.selectAll")}
      </Typography>
    </Pressable>
  );
}
