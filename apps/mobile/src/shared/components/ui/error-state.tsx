import ServerCrash from "lucide-react-native/icons/server-crash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/shared/lib/api/api-error";
import { getErrorMessage } from "@/shared/lib/api/error-message";

import { EmptyState } from "./empty-state";

type ErrorStateProps = { error: unknown; onRetry: () => unknown };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, "no_connection");
  return (
    <EmptyState
      icon={isOffline ? WifiOff : ServerCrash}
      tone={isOffline ? "warning" : "error"}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
