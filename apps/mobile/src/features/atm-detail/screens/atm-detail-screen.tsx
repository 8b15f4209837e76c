import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConnectionBanner } from "@/features/atms/components/connection-banner";
import { useAtm, useAtmDetail } from "@/features/atms/lib/use-atm-data";
import { AtmPhoto } from "@/features/photos/components/atm-photo";
import { ReportButtons } from "@/features/reports/components/report-buttons";
import { ReportSheet, type ReportDraft } from "@/features/reports/components/report-sheet";
import { Screen } from "@/shared/components/ui/screen";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { hasErrorCode } from "@/shared/lib/api/api-error";

import { AtmHeading } from "../components/atm-heading";
import { CommentList } from "../components/comment-list";
import { DetailLayout } from "../components/detail-layout";
import { DetailPlaceholder } from "../components/detail-placeholder";
import { StatusCard } from "../components/status-card";

export function AtmDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useAtmDetail(id);
  const { data: detail, error, isPending } = detailQuery;
  // The list's entry shows at once, works offline and receives live updates.
  const atm = useAtm(id) ?? detail;
  const [draft, setDraft] = useState<ReportDraft | null>(null);

  return (
    <>
      {atm && !hasErrorCode(error, "not_found") ? (
        <DetailLayout
          atm={atm}
          footer={<ReportButtons onPress={(kind) => setDraft({ atm, kind })} />}
        >
          <View className="gap-3">
            <AtmHeading atm={atm} />
            <ConnectionBanner />
            <StatusCard atm={atm} detail={detail} isDetailLoading={isPending} />
            {detail?.photo_url ? <AtmPhoto photoUrl={detail.photo_url} atmName={atm.name} /> : null}
          </View>
          <SectionTitle title={t("atmDetail.comments.title")} />
          <CommentList atm={atm} query={detailQuery} />
        </DetailLayout>
      ) : (
        <Screen>
          <DetailPlaceholder error={error} wasLoaded={atm !== undefined} />
        </Screen>
      )}
      {/* Outside the condition, so that typed text survives the ATM's retirement. */}
      {draft && <ReportSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
