import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/shared/lib/navigation";

import { EmptyState } from "./empty-state";
import { Screen } from "./screen";

export function MissingRecord({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        message={t("errors.api.not_found")}
        action={{ label: t("common.back"), onPress: goBack }}
      />
    </Screen>
  );
}
