import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PositionField } from "@/features/map/components/position-field";
import { Button } from "@/shared/components/ui/button";
import { DiscardSheet } from "@/shared/components/ui/discard-sheet";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Sheet } from "@/shared/components/ui/sheet";
import { joinDetails } from "@/shared/lib/text";

import { CandidateBankField } from "./candidate-bank-field";
import { describeKind, describeProblem } from "../lib/candidate-text";
import { useCandidateForm, type CandidateFormOptions } from "../lib/use-candidate-form";

export function CandidateSheet(props: CandidateFormOptions): ReactNode {
  const { row, onClose } = props;
  const { t } = useTranslation();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } = useCandidateForm(props);
  const [isDiscarding, setIsDiscarding] = useState(false);
  // On a small phone, the position's own error is below the visible part of the sheet.
  const isPositionInvalid = Boolean(form.formState.errors.position);

  return (
    <Sheet
      title={t("imports.edit.title")}
      subtitle={joinDetails([describeKind(row), describeProblem(row)])}
      onClose={hasUnsavedChanges ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          <InlineError
            message={isPositionInvalid ? t("imports.edit.invalidPosition") : errorMessage}
          />
          <Button label={t("imports.edit.apply")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-4">
        <FormTextField control={form.control} name="name" label={t("imports.edit.name")} />
        <Controller
          control={form.control}
          name="bank"
          render={({ field }) => (
            <CandidateBankField value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="position"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PositionField value={value} onChange={onChange} error={error?.message} />
          )}
        />
        <FormTextField control={form.control} name="note" label={t("imports.edit.note")} />
      </View>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}
