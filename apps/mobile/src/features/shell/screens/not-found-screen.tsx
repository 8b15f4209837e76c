import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { Screen } from "@/shared/components/ui/screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        message={t("shell.notFound")}
        action={{ label: t("common.backToMap"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
