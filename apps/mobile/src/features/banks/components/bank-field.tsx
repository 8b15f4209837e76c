import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/shared/components/ui/select-field";

import { BankPickerSheet } from "./bank-picker-sheet";
import { useBanks } from "../lib/use-banks";

type BankFieldProps = {
  /** A bank id. An empty string or null means no choice yet. */
  value: string | null;
  onChange: (bankId: string) => void;
  error?: string;
};

export function BankField({ value, onChange, error }: BankFieldProps): ReactNode {
  const { t } = useTranslation();
  const selectedBank = useBanks().data?.find(({ id }) => id === value);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <SelectField
        label={t("banks.label")}
        value={selectedBank?.name}
        placeholder={t("banks.choose")}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BankPickerSheet
          selectedId={value}
          onSelect={(bank) => onChange(bank.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
