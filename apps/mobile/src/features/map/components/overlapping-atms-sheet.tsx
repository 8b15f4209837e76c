import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AtmRow } from "@/features/atms/components/atm-row";
import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { Sheet } from "@/shared/components/ui/sheet";
import { getDistanceMeters } from "@/shared/lib/geo";

import { useCityPosition } from "../lib/use-city-position";

type OverlappingAtmsSheetProps = { atms: Atm[]; onClose: () => void };

export function OverlappingAtmsSheet({ atms, onClose }: OverlappingAtmsSheetProps): ReactNode {
  const { t } = useTranslation();
  const banksById = useBanksById();
  const userPosition = useCityPosition();

  function openAtm(atmId: string): void {
    onClose();
    openAtmDetail(atmId);
  }

  return (
    <Sheet
      title={t("map.overlapTitle", { atms: t("atms.count", { count: atms.length }) })}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      {atms.map((atm) => (
        <AtmRow
          key={atm.id}
          atm={atm}
          bank={banksById.get(atm.bank_id)}
          distanceMeters={userPosition ? getDistanceMeters(userPosition, atm) : undefined}
          onPress={openAtm}
        />
      ))}
    </Sheet>
  );
}
