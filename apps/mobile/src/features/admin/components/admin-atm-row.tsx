import type { AdminAtm, Bank } from "@laafi/api-types";
import { router } from "expo-router";
import { memo } from "react";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { ListRow } from "@/shared/components/ui/list-row";
import { joinDetails } from "@/shared/lib/text";

type AdminAtmRowProps = { atm: AdminAtm; bank: Bank | undefined };

export const AdminAtmRow = memo(function AdminAtmRow({ atm, bank }: AdminAtmRowProps) {
  return (
    <ListRow
      leading={<BankAvatar shortName={bank?.short_name} />}
      title={atm.name}
      subtitle={joinDetails([bank?.name, atm.note])}
      onPress={() => router.navigate(`/admin/atms/${atm.id}`)}
    />
  );
});
