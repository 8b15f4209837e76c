import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { ApiForm } from "@/shared/lib/use-api-form";

import { Button } from "./button";
import { DiscardSheet } from "./discard-sheet";
import { InlineError } from "./inline-error";
import { Sheet } from "./sheet";

type FormSheetProps = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submission: Omit<ApiForm<FieldValues>, "form">;
  onClose: () => void;
  children: ReactNode;
};

/** A Sheet of fields, with the submit button, its error, and a question before input is lost. */
export function FormSheet(props: FormSheetProps): ReactNode {
  const { submitLabel, submission, onClose, children, ...headerProps } = props;
  const { submit, isSubmitting, hasUnsavedChanges, errorMessage } = submission;
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <Sheet
      {...headerProps}
      onClose={hasUnsavedChanges ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-4 pt-2">{children}</View>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}
