import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { Typography } from "@/shared/components/ui/typography";

import { PasswordField } from "../components/password-field";
import { useChangePasswordForm } from "../lib/use-change-password-form";

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, hasUnsavedChanges, errorMessage } = useChangePasswordForm();

  return (
    <ScrollScreen
      title={t("auth.changePassword.title")}
      footer={
        <>
          <Typography variant="label" color="muted" className="text-center">
            {t("auth.changePassword.note")}
          </Typography>
          <InlineError message={errorMessage} />
          <Button label={t("common.save")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-4">
        <PasswordField
          control={form.control}
          name="current_password"
          label={t("auth.changePassword.current")}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("new_password")}
        />
        <PasswordField
          control={form.control}
          name="new_password"
          label={t("auth.changePassword.new")}
          hint={t("auth.password.hint")}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScrollScreen>
  );
}
