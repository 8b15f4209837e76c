import { Redirect, router } from "expo-router";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/shared/components/ui/banner";
import { Button } from "@/shared/components/ui/button";
import { InlineError } from "@/shared/components/ui/inline-error";
import { Logo } from "@/shared/components/ui/logo";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";

import { CenteredHeading } from "../components/centered-heading";
import { EmailField } from "../components/email-field";
import { PasswordField } from "../components/password-field";
import { CONSOLE_ROUTES } from "../lib/navigation";
import { useSession } from "../lib/session";
import { useSignInForm } from "../lib/use-sign-in-form";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, hasExpired } = useSession();
  const { form, submit, isSubmitting, errorMessage } = useSignInForm();

  function openForgotPassword(): void {
    router.navigate({ pathname: "/forgot-password", params: { email: form.getValues("email") } });
  }

  if (session) return <Redirect href={CONSOLE_ROUTES[session.role]} />;
  return (
    <ScrollScreen>
      <CenteredHeading
        graphic={<Logo size={72} />}
        title={t("auth.signIn.title")}
        subtitle={t("auth.signIn.subtitle")}
      />
      <View className="gap-4 pb-6">
        {hasExpired && (
          <Banner icon={ClockAlert} tone="warning" message={t("errors.api.not_authenticated")} />
        )}
        <EmailField
          control={form.control}
          name="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.password.label")}
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
        <InlineError message={errorMessage} />
      </View>
      <Button label={t("auth.signIn.submit")} isLoading={isSubmitting} onPress={submit} />
      <Button variant="text" label={t("auth.forgotPassword.title")} onPress={openForgotPassword} />
    </ScrollScreen>
  );
}
