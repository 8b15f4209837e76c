import type { Bank } from "@laafi/api-types";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/shared/components/ui/select-field";

import { BankPickerSheet } from "./bank-picker-sheet";

type BankSelectFieldProps = {
  /** Null for a bank that has a name but does not exist yet. */
  bankId: string | null;
  bankName: string | undefined;
  onSelect: (bank: Bank) => void;
  hint?: string;
  error?: string;
};

export function BankSelectField(props: BankSelectFieldProps): ReactNode {
  const { bankId, bankName, onSelect, ...messages } = props;
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <SelectField
        label={t("banks.label")}
        value={bankName}
        placeholder={t("banks.choose")}
        onPress={() => setIsPicking(true)}
        {...messages}
      />
      {isPicking && (
        <BankPickerSheet
          canCreate
          selectedId={bankId}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
