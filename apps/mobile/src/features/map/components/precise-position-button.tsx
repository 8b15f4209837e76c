import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components/ui/icon-button";

import type { PrecisePositionRequest } from "../lib/use-precise-position";

export function PrecisePositionButton({ request }: { request: PrecisePositionRequest }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      label={t("map.position.useMine")}
      isLoading={request.isLocating}
      onPress={request.requestPosition}
    />
  );
}
