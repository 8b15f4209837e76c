import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components/ui/banner";

import { useIsOutsideCity } from "../lib/use-atm-data";

export function OutsideCityBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useIsOutsideCity()) return null;
  return <Banner icon={MapPinOff} tone="warning" message={t("atms.outsideCity")} />;
}
