import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/shared/components/ui/chip";
import { ChipRow } from "@/shared/components/ui/chip-row";

import { filterRows, REVIEW_FILTERS, type ReviewFilter, type ReviewRow } from "../lib/review-rows";

type FilterChipsProps = {
  rows: ReviewRow[];
  value: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
};

export function FilterChips({ rows, value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {REVIEW_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`imports.filters.${filter}`, { rowCount: filterRows(rows, filter).length })}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
