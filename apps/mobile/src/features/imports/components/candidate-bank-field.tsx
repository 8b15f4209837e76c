import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BankPickerSheet } from "@/features/banks/components/bank-picker-sheet";
import { SelectField } from "@/shared/components/ui/select-field";

import type { CandidateBank } from "../lib/use-candidate-form";

type CandidateBankFieldProps = { value: CandidateBank; onChange: (bank: CandidateBank) => void };

/** Unlike BankField, it can show a bank that does not exist before the confirmation. */
export function CandidateBankField({ value, onChange }: CandidateBankFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t("banks.label")}
        value={value.bank_name ?? undefined}
        placeholder={t("banks.choose")}
        hint={value.bank_name && !value.bank_id ? t("imports.edit.newBank") : undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BankPickerSheet
          selectedId={value.bank_id}
          onSelect={({ id, name }) => onChange({ bank_id: id, bank_name: name })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
