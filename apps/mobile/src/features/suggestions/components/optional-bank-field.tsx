import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { BankOptions } from "@/features/banks/components/bank-options";
import { OptionRow } from "@/shared/components/ui/option-row";
import { SelectField } from "@/shared/components/ui/select-field";
import { Sheet } from "@/shared/components/ui/sheet";
import { normalizeSearchText } from "@/shared/lib/search";
import { sortByKey } from "@/shared/lib/sort";

type OptionalBankFieldProps = { value: string | null; onChange: (bankId: string | null) => void };

/** Offers the banks of the public list. null means that the user does not know the bank. */
export function OptionalBankField({ value, onChange }: OptionalBankFieldProps): ReactNode {
  const { t } = useTranslation();
  const banks = sortByKey([...useBanksById().values()], ({ name }) => normalizeSearchText(name));
  const [isPicking, setIsPicking] = useState(false);

  function selectBank(bankId: string | null): void {
    setIsPicking(false);
    onChange(bankId);
  }

  return (
    <>
      <SelectField
        label={t("banks.label")}
        value={banks.find(({ id }) => id === value)?.name}
        placeholder={t("suggestions.unknownBank")}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={t("banks.choose")} onClose={() => setIsPicking(false)}>
          <OptionRow
            role="radio"
            leading={<BankAvatar shortName="?" />}
            title={t("suggestions.unknownBank")}
            isChecked={value === null}
            onPress={() => selectBank(null)}
          />
          <BankOptions banks={banks} selectedId={value} onSelect={({ id }) => selectBank(id)} />
        </Sheet>
      )}
    </>
  );
}
