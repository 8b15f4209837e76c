import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PositionThumbnail } from "@/features/map/components/position-thumbnail";
import { parsePosition, toPositionText } from "@/features/map/lib/position-text";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { Typography } from "@/shared/components/ui/typography";

import { OptionalBankField } from "../components/optional-bank-field";
import { useSuggestionForm } from "../lib/use-suggestion-form";

export function SuggestScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } = useSuggestionForm();

  return (
    <ScrollScreen
      title={t("suggestions.title")}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button label={t("suggestions.submit")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-4">
        <Controller
          control={form.control}
          name="position"
          render={({ field, fieldState }) => (
            <View className="gap-1.5">
              <Typography variant="label" color="muted" className="px-1">
                {t("suggestions.position")}
              </Typography>
              <PositionThumbnail
                position={parsePosition(field.value)}
                onChange={(position) => field.onChange(toPositionText(position))}
              />
              <InlineError message={fieldState.error?.message} />
            </View>
          )}
        />
        <Controller
          control={form.control}
          name="bank_id"
          render={({ field }) => (
            <OptionalBankField value={field.value} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t("suggestions.note")}
          placeholder={t("suggestions.notePlaceholder")}
          multiline
        />
        <Typography variant="label" color="muted" className="px-1">
          {t("suggestions.reviewNotice")}
        </Typography>
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScrollScreen>
  );
}
