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
type Action = keyof typeof ACTION_ICONS;

/** Retires an active ATM or restores a retired one, after a confirmation. */
export function RetirementButton({ atm }: { atm: AdminAtm }): ReactNode {
  const { t } = useTranslation();
  // Stored, so that a refetch after a lost response cannot invert the open sheet's action.
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const availableAction = atm.active ? "retire" : "restore";

  async function applyAction(action: Action): Promise<void> {
    await updateAtm(atm.id, { active: action === "restore" });
    showSuccessToast(t(`admin.${action}.done`, { name: atm.name }));
  }

  return (
    <>
      <Button
        variant={atm.active ? "destructive" : "soft"}
        icon={ACTION_ICONS[availableAction]}
        label={t(`admin.${availableAction}.action`)}
        onPress={() => setPendingAction(availableAction)}
      />
      {pendingAction && (
        <ConfirmSheet
          icon={ACTION_ICONS[pendingAction]}
          title={t(`admin.${pendingAction}.title`)}
          subtitle={atm.name}
          message={t(`admin.${pendingAction}.message`)}
          confirmLabel={t(`admin.${pendingAction}.confirm`)}
          isDestructive={pendingAction === "retire"}
          onConfirm={() => applyAction(pendingAction)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
