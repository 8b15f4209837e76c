import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ATM_LIST_KEY } from "@/features/atms/services/atm-list";
import { refreshAtms } from "@/features/atms/services/refresh";
import { IconButton } from "@/shared/components/ui/icon-button";
import { queryClient } from "@/shared/lib/api/query-client";
import { showErrorToast, showSuccessToast } from "@/shared/lib/toast";

export function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // A refresh often changes no pin, so a toast gives its result.
  async function refreshMap(): Promise<void> {
    setIsRefreshing(true);
    await refreshAtms();
    setIsRefreshing(false);
    const error = queryClient.getQueryState(ATM_LIST_KEY)?.error;
    if (error) showErrorToast(error);
    else showSuccessToast(t("map.refreshed"));
  }

  return (
    <IconButton
      variant="floating"
      icon={RefreshCw}
      label={t("map.refresh")}
      isLoading={isRefreshing}
      onPress={refreshMap}
    />
  );
}
