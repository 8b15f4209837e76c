import { router } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Route from "lucide-react-native/icons/route";
import SearchX from "lucide-react-native/icons/search-x";
import ServerCrash from "lucide-react-native/icons/server-crash";
import Star from "lucide-react-native/icons/star";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";

import { useAtmList, useIsOutsideCity, useParams } from "@/features/atms/lib/use-atm-data";
import {
  clearFilters,
  useFavorites,
  useFilteredAtms,
  useFilters,
} from "@/features/atms/lib/use-filters";
import { useRecommendation } from "@/features/atms/lib/use-recommendation";
import { refreshAtms } from "@/features/atms/services/refresh";
import { Card } from "@/shared/components/ui/card";
import { hasErrorCode } from "@/shared/lib/api/api-error";
import { getErrorMessage } from "@/shared/lib/api/error-message";
import { formatDistance } from "@/shared/lib/format";
import { CITY_CENTER, getDistanceMeters, type Position } from "@/shared/lib/geo";
import { useLocation } from "@/shared/lib/location";
import { FLOATING_SHADOW } from "@/shared/lib/theme/tokens";

import { CardNotice } from "./card-notice";
import { CardSkeleton } from "./card-skeleton";
import { RecommendedAtm } from "./recommended-atm";

/** A shorter screen cannot fit two banners and the card with large text. */
const MIN_TALL_SCREEN_HEIGHT = 700;

type RecommendationCardProps = { onLocate: () => unknown };

function ErrorNotice({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, "no_connection");
  return (
    <CardNotice
      icon={isOffline ? WifiOff : ServerCrash}
      tone={isOffline ? "warning" : "error"}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: refreshAtms }}
    />
  );
}

function NoMatchNotice(): ReactNode {
  const { t } = useTranslation();
  const isFavoritesOnly = useFilters((filters) => filters.isFavoritesOnly);
  const needsFavorites = useFavorites(({ atmIds }) => isFavoritesOnly && atmIds.length === 0);
  return (
    <CardNotice
      icon={needsFavorites ? Star : SearchX}
      message={needsFavorites ? t("atms.filters.noFavorites") : t("atms.filters.noMatch")}
      action={{ label: t("atms.filters.clear"), onPress: clearFilters }}
    />
  );
}

function LocationNotice({ onLocate }: RecommendationCardProps): ReactNode {
  const { t } = useTranslation();
  const access = useLocation((location) => location.access);
  if (!access || access === "granted") return <CardSkeleton title={t("map.card.locating")} />;
  return (
    <CardNotice
      icon={LocateFixed}
      tone="primary"
      message={t(`map.location.${access}.message`)}
      action={{ label: t(`map.location.${access}.action`), onPress: onLocate }}
    />
  );
}

function RecommendationResult(props: { position: Position; isFiltered: boolean }): ReactNode {
  const { position, isFiltered } = props;
  const { t } = useTranslation();
  const isOutsideCity = useIsOutsideCity();
  const recommendation = useRecommendation(isOutsideCity ? null : position);
  const listAction = { label: t("map.card.openList"), onPress: () => router.navigate("/nearby") };

  if (recommendation) return <RecommendedAtm {...recommendation} />;
  if (isOutsideCity) {
    const distance = formatDistance(getDistanceMeters(position, CITY_CENTER));
    const message = t("map.card.outsideCity", { distance });
    return <CardNotice icon={Route} message={message} action={listAction} />;
  }
  return (
    <CardNotice
      icon={TriangleAlert}
      tone="warning"
      message={isFiltered ? t("map.card.nothingInFilters") : t("map.card.nothingToRecommend")}
      action={isFiltered ? { label: t("atms.filters.clear"), onPress: clearFilters } : listAction}
    />
  );
}

function CardContent({ onLocate }: RecommendationCardProps): ReactNode {
  const { t } = useTranslation();
  const list = useAtmList();
  const params = useParams();
  const matchCount = useFilteredAtms().length;
  const position = useLocation((location) => location.position);

  if (!list.data || !params.data) {
    const error = list.error ?? params.error;
    return error ? <ErrorNotice error={error} /> : <CardSkeleton title={t("map.card.loading")} />;
  }
  const atmCount = list.data.atms.length;
  if (atmCount === 0) {
    const action = { label: t("atms.suggest"), onPress: () => router.navigate("/suggest") };
    return <CardNotice icon={MapPinPlus} message={t("atms.empty")} action={action} />;
  }
  if (matchCount === 0) return <NoMatchNotice />;
  if (!position) return <LocationNotice onLocate={onLocate} />;
  return <RecommendationResult position={position} isFiltered={matchCount < atmCount} />;
}

/** The floating card: the ATM to go to, or the reason why there is none. */
export function RecommendationCard(props: RecommendationCardProps): ReactNode {
  const isShortScreen = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  const isOutsideCity = useIsOutsideCity();
  const hasMatches = useFilteredAtms().length > 0;
  // The card would only repeat the outside-city banner.
  if (isShortScreen && isOutsideCity && hasMatches) return null;
  return (
    <Card className="shrink" style={FLOATING_SHADOW}>
      <ScrollView alwaysBounceVertical={false} className="grow-0 rounded-xl">
        <CardContent {...props} />
      </ScrollView>
    </Card>
  );
}
