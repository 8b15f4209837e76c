import type { AdminAtm } from "@laafi/api-types";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { showSuccessToast } from "@/shared/lib/toast";

import { updateAtm } from "../services/atms";

const ACTION_ICONS = { retire: Archive, restore: ArchiveRestore };

type RetirementButtonProps = { atm: AdminAtm; onDone: () => void };

/** Retires an active ATM or restores a retired one, after a confirmation. */
export function RetirementButton({ atm, onDone }: RetirementButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = atm.active ? "retire" : "restore";

  async function applyAction(): Promise<void> {
    await updateAtm(atm.id, { active: !atm.active });
    showSuccessToast(t(`admin.${action}.done`, { name: atm.name }));
    onDone();
  }

  return (
    <>
      <Button
        variant={atm.active ? "destructive" : "soft"}
        icon={ACTION_ICONS[action]}
        label={t(`admin.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={ACTION_ICONS[action]}
          title={t(`admin.${action}.title`)}
          subtitle={atm.name}
          message={t(`admin.${action}.message`)}
          confirmLabel={t(`admin.${action}.confirm`)}
          isDestructive={atm.active}
          onConfirm={applyAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
