import CopyX from "lucide-react-native/icons/copy-x";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BankField } from "@/features/banks/components/bank-field";
import { PositionField } from "@/features/map/components/position-field";
import { PhotoEditor } from "@/features/photos/components/photo-editor";
import { PhotoField } from "@/features/photos/components/photo-field";
import { Banner } from "@/shared/components/ui/banner";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";

import { RetirementButton } from "./retirement-button";
import { useAtmForm, type AtmFormOptions } from "../lib/use-atm-form";

type AtmFormProps = AtmFormOptions & {
  title: string;
};

export function AtmForm(props: AtmFormProps): ReactNode {
  const { title, storedAtm } = props;
  const { t } = useTranslation();
  const { form, duplicate, closeIfUnchanged, ...submission } = useAtmForm(props);
  const retirementButton = storedAtm && (
    <RetirementButton atm={storedAtm} onDone={closeIfUnchanged} />
  );

  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          <InlineError message={submission.errorMessage} />
          <Button
            label={t(duplicate ? "admin.atmForm.saveDuplicate" : "common.save")}
            isLoading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </>
      }
    >
      <View className="gap-4">
        {storedAtm?.active === false && (
          <>
            <Banner icon={EyeOff} tone="muted" message={t("admin.atmForm.retiredNotice")} />
            {retirementButton}
          </>
        )}
        <FormTextField
          control={form.control}
          name="name"
          label={t("admin.atmForm.name")}
          placeholder={t("admin.atmForm.namePlaceholder")}
          autoCapitalize="words"
        />
        <BankField control={form.control} name="bank_id" />
        <Controller
          control={form.control}
          name="position"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PositionField value={value} onChange={onChange} error={error?.message} />
          )}
        />
        {duplicate && (
          <Banner
            icon={CopyX}
            tone="warning"
            message={t(`admin.atmForm.duplicate.${duplicate.atm.active ? "active" : "retired"}`, {
              name: duplicate.atm.name,
              meters: Math.round(duplicate.distanceMeters),
            })}
          />
        )}
        <FormTextField
          control={form.control}
          name="note"
          label={t("admin.atmForm.note")}
          multiline
        />
        {storedAtm ? (
          <PhotoEditor atmId={storedAtm.id} photoUrl={storedAtm.photo_url} />
        ) : (
          <Controller
            control={form.control}
            name="photoUri"
            render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
          />
        )}
        {storedAtm?.active && retirementButton}
      </View>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </ScrollScreen>
  );
}
