import type { Overview } from "@laafi/api-types";
import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StateCounts } from "@/features/atms/components/state-counts";
import { useAtmList } from "@/features/atms/lib/use-atm-data";
import { Banner } from "@/shared/components/ui/banner";
import { Button } from "@/shared/components/ui/button";
import { Card } from "@/shared/components/ui/card";
import { Typography } from "@/shared/components/ui/typography";

function FirstStepCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1 px-5 pb-2 pt-5">
      <Typography role="heading" variant="section">
        {t("admin.home.firstStep.title")}
      </Typography>
      <Typography color="muted" className="pb-3">
        {t("admin.home.firstStep.message")}
      </Typography>
      <Button
        label={t("admin.home.firstStep.import")}
        onPress={() => router.navigate("/admin/import")}
      />
      <Button
        variant="text"
        label={t("admin.home.firstStep.create")}
        onPress={() => router.navigate("/admin/atms/new")}
      />
    </Card>
  );
}

/** The live count of ATMs in each state, and the next setup step while one remains. */
export function NetworkSummary({ overview }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const atms = useAtmList().data?.atms;
  if (overview.atm_count === 0) return <FirstStepCard />;
  return (
    <View className="gap-2">
      {atms && <StateCounts atms={atms} />}
      {overview.operator_count === 0 && (
        <Banner
          icon={UserPlus}
          tone="primary"
          message={t("admin.home.inviteOperator")}
          onPress={() => router.navigate("/admin/operators/new")}
        />
      )}
    </View>
  );
}
