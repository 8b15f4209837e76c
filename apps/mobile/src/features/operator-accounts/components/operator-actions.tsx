import type { OperatorAccount } from "@laafi/api-types";
import Send from "lucide-react-native/icons/send";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { ListRow } from "@/shared/components/ui/list-row";
import { showSuccessToast } from "@/shared/lib/toast";

import { resendInvitation, updateOperator } from "../services/operators";

const ACTIONS = {
  resendInvitation: { icon: Send, sendRequest: resendInvitation },
  deactivate: {
    icon: UserRoundX,
    sendRequest: (id: string) => updateOperator(id, { active: false }),
  },
  reactivate: {
    icon: UserRoundCheck,
    sendRequest: (id: string) => updateOperator(id, { active: true }),
  },
};
type ActionName = keyof typeof ACTIONS;

function listActionNames({ active, invitation_pending }: OperatorAccount): ActionName[] {
  if (!active) return ["reactivate"];
  return invitation_pending ? ["resendInvitation", "deactivate"] : ["deactivate"];
}

export function OperatorActions({ operator }: { operator: OperatorAccount }): ReactNode {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState<ActionName | null>(null);

  async function runAction(name: ActionName): Promise<void> {
    await ACTIONS[name].sendRequest(operator.id);
    showSuccessToast(t(`operatorAccounts.actions.${name}.done`, { email: operator.email }));
  }

  return (
    <>
      {listActionNames(operator).map((name) => (
        <ListRow
          key={name}
          icon={ACTIONS[name].icon}
          title={t(`operatorAccounts.actions.${name}.action`)}
          isDestructive={name === "deactivate"}
          onPress={() => setSelectedName(name)}
        />
      ))}
      {selectedName && (
        <ConfirmSheet
          icon={ACTIONS[selectedName].icon}
          title={t(`operatorAccounts.actions.${selectedName}.title`)}
          subtitle={operator.email}
          message={t(`operatorAccounts.actions.${selectedName}.message`)}
          confirmLabel={t(`operatorAccounts.actions.${selectedName}.confirm`)}
          isDestructive={selectedName === "deactivate"}
          onConfirm={() => runAction(selectedName)}
          onClose={() => setSelectedName(null)}
        />
      )}
    </>
  );
}
