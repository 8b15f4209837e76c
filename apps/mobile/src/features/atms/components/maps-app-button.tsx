import type { Atm } from "@laafi/api-types";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components/ui/icon-button";

import { openInMapsApp } from "../lib/visit";

export function MapsAppButton({ atm }: { atm: Atm }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="primary"
      icon={Navigation}
      label={t("atms.openInMapsApp")}
      onPress={() => openInMapsApp(atm)}
    />
  );
}
