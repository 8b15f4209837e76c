import { router } from "expo-router";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components/ui/icon-button";

export function AccountButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={UserRound}
      label={t("auth.account.title")}
      onPress={() => router.navigate("/account")}
    />
  );
}
