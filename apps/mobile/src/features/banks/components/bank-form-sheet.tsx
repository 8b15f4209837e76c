import type { Bank } from "@laafi/api-types";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { DiscardSheet } from "@/shared/components/ui/discard-sheet";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Sheet } from "@/shared/components/ui/sheet";

import { MAX_SHORT_NAME_LENGTH, useBankForm } from "../lib/use-bank-form";

type BankFormSheetProps = {
  /** The bank to rename. Without it, the sheet creates one. */
  bank?: Bank;
  onSaved: (bank: Bank) => void;
  onClose: () => void;
};

export function BankFormSheet({ bank, onSaved, onClose }: BankFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const bankForm = useBankForm(bank, onSaved);
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <Sheet
      title={t(bank ? "banks.rename" : "banks.create")}
      subtitle={bank?.name}
      onClose={bankForm.hasUnsavedChanges ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          <InlineError message={bankForm.errorMessage} />
          <Button
            label={t(bank ? "common.save" : "banks.form.submit")}
            isLoading={bankForm.isSubmitting}
            onPress={bankForm.submit}
          />
        </>
      }
    >
      <View className="gap-4 pt-2">
        <FormTextField
          control={bankForm.form.control}
          name="name"
          label={t("banks.form.name")}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bankForm.form.setFocus("short_name")}
        />
        <FormTextField
          control={bankForm.form.control}
          name="short_name"
          label={t("banks.form.shortName")}
          hint={t("banks.form.shortNameHint", { max: MAX_SHORT_NAME_LENGTH })}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void bankForm.submit()}
        />
      </View>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}
