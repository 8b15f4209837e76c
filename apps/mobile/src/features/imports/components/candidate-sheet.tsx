import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BankSelectField } from "@/features/banks/components/bank-select-field";
import { PositionField } from "@/features/map/components/position-field";
import { FormSheet } from "@/shared/components/ui/form-sheet";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { joinDetails } from "@/shared/lib/text";

import { describeKind, describeProblem } from "../lib/candidate-text";
import { useCandidateForm, type CandidateFormOptions } from "../lib/use-candidate-form";

export function CandidateSheet(props: CandidateFormOptions): ReactNode {
  const { row, onClose } = props;
  const { t } = useTranslation();
  const { form, ...submission } = useCandidateForm(props);

  return (
    <FormSheet
      title={t("imports.edit.title")}
      subtitle={joinDetails([describeKind(row), describeProblem(row)])}
      submitLabel={t("imports.edit.apply")}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t("admin.atmForm.name")} />
      <Controller
        control={form.control}
        name="bank"
        render={({ field: { value, onChange } }) => (
          <BankSelectField
            bankId={value.bank_id}
            bankName={value.bank_name ?? undefined}
            hint={value.bank_name && !value.bank_id ? t("imports.edit.newBank") : undefined}
            onSelect={({ id, name }) => onChange({ bank_id: id, bank_name: name })}
          />
        )}
      />
      <Controller
        control={form.control}
        name="position"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <PositionField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <FormTextField control={form.control} name="note" label={t("admin.atmForm.note")} />
    </FormSheet>
  );
}
