import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AtmRow } from "@/features/atms/components/atm-row";
import { openAtmDetail } from "@/features/atms/lib/navigation";
import { useAtmList, useBanksById } from "@/features/atms/lib/use-atm-data";
import { InlineReportButtons } from "@/features/reports/components/inline-report-buttons";
import { ReportSheet, type ReportDraft } from "@/features/reports/components/report-sheet";
import { Sheet } from "@/shared/components/ui/sheet";
import { getDistanceMeters } from "@/shared/lib/geo";
import { sortByKey } from "@/shared/lib/sort";

import { useCityPosition } from "../lib/use-city-position";

type OverlappingAtmsSheetProps = { atmIds: string[]; onClose: () => void };

/** Each row has the report buttons, so that a report from the map takes three taps here too. */
export function OverlappingAtmsSheet({ atmIds, onClose }: OverlappingAtmsSheetProps): ReactNode {
  const { t } = useTranslation();
  const atms = useAtmList().data?.atms.filter(({ id }) => atmIds.includes(id)) ?? [];
  const [draft, setDraft] = useState<ReportDraft | null>(null);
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
        <AtmRow
          key={row.atm.id}
          {...row}
          onPress={openAtm}
          actions={
            <InlineReportButtons
              atmName={row.atm.name}
              onPress={(kind) => setDraft({ atm: row.atm, kind })}
            />
          }
        />
      ))}
      {draft && <ReportSheet {...draft} onSent={onClose} onClose={() => setDraft(null)} />}
    </Sheet>
  );
}
