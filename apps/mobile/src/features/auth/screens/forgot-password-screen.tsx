import { router, useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { IconTile } from "@/shared/components/ui/icon-tile";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";

import { CenteredHeading } from "../components/centered-heading";
import { EmailField } from "../components/email-field";
import { useForgotPasswordForm } from "../lib/use-forgot-password-form";

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { form, submit, isSubmitting, errorMessage } = useForgotPasswordForm(email);

  if (form.formState.isSubmitSuccessful) {
    return (
      <ScrollScreen>
        <CenteredHeading
          graphic={<IconTile icon={MailCheck} tone="ok" />}
          title={t("auth.forgotPassword.sentTitle")}
          subtitle={t("auth.forgotPassword.sentMessage", { email: form.getValues("email").trim() })}
        />
        <Button
          label={t("auth.forgotPassword.backToSignIn")}
          onPress={() => router.dismissTo("/sign-in")}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <CenteredHeading
        graphic={<IconTile icon={KeyRound} />}
        title={t("auth.forgotPassword.title")}
        subtitle={t("auth.forgotPassword.subtitle")}
      />
      <View className="gap-4 pb-6">
        <EmailField
          control={form.control}
          name="email"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
        <InlineError message={errorMessage} />
      </View>
      <Button label={t("auth.forgotPassword.submit")} isLoading={isSubmitting} onPress={submit} />
    </ScrollScreen>
  );
}
