import type { Bank } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/shared/components/ui/form-sheet";
import { FormTextField } from "@/shared/components/ui/form-text-field";

import { MAX_SHORT_NAME_LENGTH, useBankForm } from "../lib/use-bank-form";

type BankFormSheetProps = {
  /** The bank to rename. Without it, the sheet creates one. */
  bank?: Bank;
  onSaved: (bank: Bank) => void;
  onClose: () => void;
};

export function BankFormSheet({ bank, onSaved, onClose }: BankFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, ...submission } = useBankForm(bank, onSaved);

  return (
    <FormSheet
      title={t(bank ? "banks.rename" : "banks.create")}
      subtitle={bank?.name}
      submitLabel={t(bank ? "common.save" : "banks.form.submit")}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("banks.form.name")}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("short_name")}
      />
      <FormTextField
        control={form.control}
        name="short_name"
        label={t("banks.form.shortName")}
        hint={t("banks.form.shortNameHint", { max: MAX_SHORT_NAME_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submission.submit()}
      />
    </FormSheet>
  );
}
