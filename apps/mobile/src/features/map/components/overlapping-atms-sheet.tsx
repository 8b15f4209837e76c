import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AtmRow } from "@/features/atms/components/atm-row";
import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useBanksById } from "@/features/atms/lib/use-atm-data";
import { Sheet } from "@/shared/components/ui/sheet";
import { getDistanceMeters } from "@/shared/lib/geo";
import { sortByKey } from "@/shared/lib/sort";

import { useCityPosition } from "../lib/use-city-position";

type OverlappingAtmsSheetProps = { atms: Atm[]; onClose: () => void };

export function OverlappingAtmsSheet({ atms, onClose }: OverlappingAtmsSheetProps): ReactNode {
  const { t } = useTranslation();
  const banksById = useBanksById();
  const userPosition = useCityPosition();
  const rows = atms.map((atm) => ({
    atm,
    bank: banksById.get(atm.bank_id),
    distanceMeters: userPosition ? getDistanceMeters(userPosition, atm) : undefined,
  }));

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
      {sortByKey(rows, (row) => row.distanceMeters ?? row.atm.name).map((row) => (
        <AtmRow key={row.atm.id} {...row} onPress={openAtm} />
      ))}
    </Sheet>
  );
}
