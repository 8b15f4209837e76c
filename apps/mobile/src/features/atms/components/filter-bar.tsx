import ChevronDown from "lucide-react-native/icons/chevron-down";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/shared/components/ui/chip";
import { ChipRow } from "@/shared/components/ui/chip-row";

import { BankFilterSheet } from "./bank-filter-sheet";
import { useFilters } from "../lib/use-filters";
import { useIsNarrowScreen } from "../lib/use-is-narrow-screen";

export function FilterBar(): ReactNode {
  // The full French label would push the favourites chip off a narrow screen.
  const isNarrow = useIsNarrowScreen();
  const { t } = useTranslation();
  const { isWorkingOnly, isFavoritesOnly, bankIds } = useFilters();
  const [isBankSheetOpen, setIsBankSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          label={isNarrow ? t("atms.filters.workingOnlyShort") : t("atms.filters.workingOnly")}
          leading={<View className="h-2.5 w-2.5 rounded-full bg-ok-fill" />}
          isSelected={isWorkingOnly}
          onPress={() => useFilters.setState({ isWorkingOnly: !isWorkingOnly })}
        />
        <Chip
          role="button"
          label={t("atms.filters.banks", { count: bankIds.length })}
          trailingIcon={ChevronDown}
          isSelected={bankIds.length > 0}
          onPress={() => setIsBankSheetOpen(true)}
        />
        <Chip
          label={t("atms.filters.favoritesOnly")}
          isLabelHidden
          icon={Star}
          isSelected={isFavoritesOnly}
          onPress={() => useFilters.setState({ isFavoritesOnly: !isFavoritesOnly })}
        />
      </ChipRow>
      {isBankSheetOpen && <BankFilterSheet onClose={() => setIsBankSheetOpen(false)} />}
    </>
  );
}
