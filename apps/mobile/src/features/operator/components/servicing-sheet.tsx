import type { OperatorAtm } from "@laafi/api-types";
import { randomUUID } from "expo-crypto";
import Wrench from "lucide-react-native/icons/wrench";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { showSuccessToast } from "@/shared/lib/toast";

import { sendIntervention } from "../services/operator-api";

type ServicingSheetProps = { atm: OperatorAtm; onClose: () => void };

export function ServicingSheet({ atm, onClose }: ServicingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [idempotencyKey] = useState(randomUUID);

  async function markServiced(): Promise<void> {
    const state = await sendIntervention(atm.id, idempotencyKey);
    const outcome = state === "OK" ? "done" : "doneWithNewFault";
    showSuccessToast(t(`operator.servicing.${outcome}`, { name: atm.name }), state);
  }

  return (
    <ConfirmSheet
      icon={Wrench}
      title={t("operator.servicing.title")}
      subtitle={atm.name}
      message={t("operator.servicing.message")}
      confirmLabel={t("operator.servicing.confirm")}
      onConfirm={markServiced}
      onClose={onClose}
    />
  );
}
