import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { Screen } from "@/shared/components/ui/screen";
import { goBack } from "@/shared/lib/navigation";

export function MissingRecord({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        message={t("errors.api.not_found")}
        action={{ label: t("admin.backToList"), onPress: goBack }}
      />
    </Screen>
  );
}
