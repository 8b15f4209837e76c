import type { OperatorAtmDetail } from "@laafi/api-types";
import { router, useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Wrench from "lucide-react-native/icons/wrench";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";
import { hasErrorCode } from "@/shared/lib/api/api-error";

import { AtmOverview } from "../components/atm-overview";
import { InterventionHistory } from "../components/intervention-history";
import { ReportHistory } from "../components/report-history";
import { ServicingSheet } from "../components/servicing-sheet";
import { useOperatorAtm } from "../lib/use-operator-data";

const TABS = ["reports", "interventions"] as const;

function AtmHistory({ atm }: { atm: OperatorAtmDetail }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("reports");
  const options = TABS.map((value) => ({ value, label: t(`operator.tabs.${value}`) }));
  const History = tab === "reports" ? ReportHistory : InterventionHistory;

  return (
    <History
      atmId={atm.id}
      header={
        <View className="gap-4 py-1">
          <AtmOverview atm={atm} />
          <SegmentedControl options={options} value={tab} onChange={setTab} />
        </View>
      }
    />
  );
}

export function OperatorAtmScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOperatorAtm(id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: atm, error } = query;

  if (hasErrorCode(error, "permission_denied") || hasErrorCode(error, "not_found")) {
    return (
      <Screen title={t("operator.atmTitle")}>
        <EmptyState
          icon={MapPinOff}
          message={t("operator.atmUnavailable")}
          action={{
            label: t("operator.openConsole"),
            onPress: () => router.dismissTo("/operator"),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("operator.atmTitle")}
      footer={
        atm?.active && (
          <Button
            icon={Wrench}
            variant={atm.state === "OK" ? "soft" : "primary"}
            label={t("operator.servicing.action")}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <QueryContent query={query} isPadded>
        {(data) => <AtmHistory atm={data} />}
      </QueryContent>
      {atm && isSheetOpen && <ServicingSheet atm={atm} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
