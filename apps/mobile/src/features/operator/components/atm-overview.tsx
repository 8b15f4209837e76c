import type { OperatorAtmDetail } from "@laafi/api-types";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { PhotoEditor } from "@/features/photos/components/photo-editor";
import { Banner } from "@/shared/components/ui/banner";
import { Card } from "@/shared/components/ui/card";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { joinDetails } from "@/shared/lib/text";

import { AtmStatusLines } from "./atm-status-lines";

export function AtmOverview({ atm }: { atm: OperatorAtmDetail }): ReactNode {
  const { t } = useTranslation();
  const bank = useBanksById().get(atm.bank_id);

  return (
    <>
      <View className="gap-0.5">
        <Typography role="heading" variant="title">
          {atm.name}
        </Typography>
        <Typography color="muted">{joinDetails([bank?.name, atm.note])}</Typography>
      </View>
      {atm.active ? (
        <>
          <Card accessible className="flex-row items-center gap-3.5 p-4">
            <StateGlyph state={atm.state} size={44} />
            <View className="flex-1">
              <AtmStatusLines atm={atm} isProminent />
            </View>
          </Card>
          <PhotoEditor atmId={atm.id} photoUrl={atm.photo_url} />
        </>
      ) : (
        <Banner icon={Archive} tone="muted" message={t("errors.api.atm_retired")} />
      )}
    </>
  );
}
