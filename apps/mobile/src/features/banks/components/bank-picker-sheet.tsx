import type { Bank } from "@laafi/api-types";
import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Sheet } from "@/shared/components/ui/sheet";
import { ListSkeleton } from "@/shared/components/ui/skeleton";

import { BankFormSheet } from "./bank-form-sheet";
import { BankOptions } from "./bank-options";
import { useBanks } from "../lib/use-banks";

type BankPickerSheetProps = {
  selectedId?: string | null;
  /** Offers a new bank: for an assignment, not for a filter. */
  canCreate?: boolean;
  /** Receives the chosen or newly created bank, after `onClose` has been called. */
  onSelect: (bank: Bank) => void;
  onClose: () => void;
};

export function BankPickerSheet(props: BankPickerSheetProps): ReactNode {
  const { selectedId, canCreate = false, onSelect, onClose } = props;
  const { t } = useTranslation();
  const query = useBanks();
  const [isCreating, setIsCreating] = useState(false);

  function selectBank(bank: Bank): void {
    onClose();
    onSelect(bank);
  }

  return (
    <Sheet
      title={t("banks.choose")}
      onClose={onClose}
      footer={
        canCreate && (
          <Button
            variant="soft"
            icon={Plus}
            label={t("banks.create")}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(banks) =>
          banks.length === 0 ? (
            <EmptyState icon={Landmark} message={t("banks.empty")} />
          ) : (
            <BankOptions banks={banks} selectedId={selectedId} onSelect={selectBank} />
          )
        }
      </QueryContent>
      {isCreating && <BankFormSheet onSaved={selectBank} onClose={() => setIsCreating(false)} />}
    </Sheet>
  );
}
