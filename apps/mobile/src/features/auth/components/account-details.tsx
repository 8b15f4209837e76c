import type { Account } from "@laafi/api-types";
import IdCard from "lucide-react-native/icons/id-card";
import Landmark from "lucide-react-native/icons/landmark";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/shared/components/ui/list-row";
import { SectionTitle } from "@/shared/components/ui/section-title";

import { OutageAlertsSwitch } from "./outage-alerts-switch";

export function AccountDetails({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListRow icon={Mail} title={account.email} subtitle={t("auth.email.label")} />
      <ListRow
        icon={IdCard}
        title={t(`auth.account.roles.${account.role}`)}
        subtitle={t("auth.account.role")}
      />
      {account.bank_name !== null && (
        <>
          <ListRow icon={Landmark} title={account.bank_name} subtitle={t("auth.account.bank")} />
          <SectionTitle title={t("auth.account.notifications")} />
          <OutageAlertsSwitch isEnabled={account.outage_alerts_enabled} />
        </>
      )}
    </>
  );
}
