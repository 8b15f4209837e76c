import ServerCrash from "lucide-react-native/icons/server-crash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatCalendarTime, formatClockTime, isSameDay } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { Banner } from "./banner";

type StaleDataBannerProps = {
  /** False when the server answered with an error. */
  isOffline: boolean;
  updatedAt: number;
};

export function StaleDataBanner({ isOffline, updatedAt }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const time = isSameDay(updatedAt, now)
    ? formatClockTime(updatedAt)
    : formatCalendarTime(updatedAt, now);
  const cause = isOffline ? t("common.offline") : t("common.serverUnavailable");
  return (
    <Banner
      icon={isOffline ? WifiOff : ServerCrash}
      tone="warning"
      message={`${cause} · ${t("common.lastUpdated", { time })}`}
    />
  );
}
