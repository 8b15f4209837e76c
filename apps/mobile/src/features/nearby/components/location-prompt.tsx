import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components/ui/banner";
import { requestLocationAccess, useLocation } from "@/shared/lib/location";

export function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { access, position } = useLocation();
  if (!access || position) return null;
  const isLocating = access === "granted";
  return (
    <Banner
      icon={LocateFixed}
      tone={isLocating ? "muted" : "primary"}
      message={t(`nearby.location.${access}`)}
      onPress={isLocating ? undefined : requestLocationAccess}
    />
  );
}
