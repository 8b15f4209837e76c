import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components/ui/banner";
import { StaleDataBanner } from "@/shared/components/ui/stale-data-banner";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";

import { useStaleCause } from "../lib/use-atm-data";
import { useStaleSince } from "../lib/use-stale-since";

/** A faster refresh shows no banner, so that the layout does not shift at each launch. */
const REFRESH_BANNER_DELAY_MS = 1500;

function SlowRefreshBanner({ updatedAt }: { updatedAt: number }): ReactNode {
  const { t } = useTranslation();
  const time = formatCalendarTime(updatedAt, useServerNow());
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), REFRESH_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return <Banner icon={RefreshCw} tone="warning" message={t("atms.slowRefresh", { time })} />;
}

/** "Offline · Last updated 08:52", while the cached list stands in for the server's. */
export function ConnectionBanner(): ReactNode {
  const staleCause = useStaleCause();
  const staleSince = useStaleSince();
  if (staleSince === null) return null;
  if (!staleCause) return <SlowRefreshBanner updatedAt={staleSince} />;
  return <StaleDataBanner isOffline={staleCause === "offline"} updatedAt={staleSince} />;
}
