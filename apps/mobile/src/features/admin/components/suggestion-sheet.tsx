import type { Suggestion } from "@laafi/api-types";
import { router } from "expo-router";
import MapPinX from "lucide-react-native/icons/map-pin-x";
import Ruler from "lucide-react-native/icons/ruler";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAtmList } from "@/features/atms/lib/use-atm-data";
import { StaticMap } from "@/features/map/components/static-map";
import { Banner } from "@/shared/components/ui/banner";
import { Button } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { Sheet } from "@/shared/components/ui/sheet";
import { Typography } from "@/shared/components/ui/typography";
import { formatDateTime, formatDistance } from "@/shared/lib/format";
import { joinDetails } from "@/shared/lib/text";
import { showSuccessToast } from "@/shared/lib/toast";

import { findNearestAtm } from "../lib/nearest-atm";
import { dismissSuggestion } from "../services/suggestions";

type SuggestionSheetProps = { suggestion: Suggestion; onClose: () => void };

export function SuggestionSheet({ suggestion, onClose }: SuggestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isDismissing, setIsDismissing] = useState(false);
  const nearest = findNearestAtm(useAtmList().data?.atms ?? [], suggestion);
  const bankName = suggestion.bank?.name ?? t("admin.suggestions.unknownBank");

  function openAtmForm(): void {
    onClose();
    router.navigate(`/admin/suggestions/${suggestion.id}`);
  }

  async function confirmDismissal(): Promise<void> {
    await dismissSuggestion(suggestion.id);
    onClose();
    showSuccessToast(t("admin.suggestions.dismiss.done"));
  }

  return (
    <Sheet
      title={bankName}
      subtitle={t("admin.suggestions.sent", {
        time: formatDateTime(Date.parse(suggestion.created_at)),
      })}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="neutral"
            label={t("admin.suggestions.dismiss.action")}
            onPress={() => setIsDismissing(true)}
          />
          <Button label={t("admin.suggestions.accept")} onPress={openAtmForm} />
        </>
      }
    >
      <View className="gap-3 pt-2">
        <View className="h-40 overflow-hidden rounded-lg border border-divider">
          <StaticMap position={suggestion} />
        </View>
        {suggestion.note ? <Typography>{suggestion.note}</Typography> : null}
        {nearest && (
          <Banner
            icon={Ruler}
            tone="muted"
            message={t("admin.suggestions.nearestAtm", {
              name: nearest.atm.name,
              distance: formatDistance(nearest.distanceMeters),
            })}
          />
        )}
      </View>
      {isDismissing && (
        <ConfirmSheet
          icon={MapPinX}
          title={t("admin.suggestions.dismiss.title")}
          subtitle={joinDetails([bankName, suggestion.note])}
          message={t("admin.suggestions.dismiss.message")}
          confirmLabel={t("admin.suggestions.dismiss.confirm")}
          isDestructive
          onConfirm={confirmDismissal}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </Sheet>
  );
}
