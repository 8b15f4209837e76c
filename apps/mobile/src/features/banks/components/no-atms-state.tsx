import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsAdmin } from "@/features/auth/lib/session";
import { EmptyState } from "@/shared/components/ui/empty-state";

/** For a bank without ATMs. An admin can create one; an operator can only suggest it. */
export function NoAtmsState(): ReactNode {
  const { t } = useTranslation();
  const action = useIsAdmin()
    ? { label: t("admin.atms.create"), onPress: () => router.navigate("/admin/atms/new") }
    : { label: t("atms.suggest"), onPress: () => router.navigate("/suggest") };

  return <EmptyState icon={MapPinOff} message={t("atms.empty")} action={action} />;
}
