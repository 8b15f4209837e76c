import type { Bank } from "@laafi/api-types";
import type { ReactNode } from "react";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { OptionRow } from "@/shared/components/ui/option-row";

type BankOptionsProps = {
  banks: readonly Bank[];
  selectedId: string | null | undefined;
  onSelect: (bank: Bank) => void;
};

export function BankOptions({ banks, selectedId, onSelect }: BankOptionsProps): ReactNode {
  return banks.map((bank) => (
    <OptionRow
      key={bank.id}
      role="radio"
      leading={<BankAvatar shortName={bank.short_name} />}
      title={bank.name}
      isChecked={bank.id === selectedId}
      onPress={() => onSelect(bank)}
    />
  ));
}
