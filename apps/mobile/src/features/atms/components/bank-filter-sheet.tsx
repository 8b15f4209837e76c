import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { OptionRow } from "@/shared/components/ui/option-row";
import { Sheet } from "@/shared/components/ui/sheet";

import { BankAvatar } from "./bank-avatar";
import { useAtmList } from "../lib/use-atm-data";
import { toggleBankFilter, useFilteredAtms, useFilters } from "../lib/use-filters";

export function BankFilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { banks = [], atms = [] } = useAtmList().data ?? {};
  const bankIds = useFilters((filters) => filters.bankIds);
  const matchCount = useFilteredAtms().length;

  const options = banks
    .map((bank) => ({ bank, atmCount: atms.filter((atm) => atm.bank_id === bank.id).length }))
    .filter(({ bank, atmCount }) => atmCount > 0 || bankIds.includes(bank.id))
    .sort((first, second) => second.atmCount - first.atmCount);

  return (
    <Sheet
      title={t("atms.filters.bankSheetTitle")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={<Button label={t("atms.filters.show", { count: matchCount })} onPress={onClose} />}
    >
      <OptionRow
        role="checkbox"
        title={t("atms.filters.allBanks")}
        isChecked={bankIds.length === 0}
        onPress={() => useFilters.setState({ bankIds: [] })}
      />
      {options.map(({ bank, atmCount }) => (
        <OptionRow
          key={bank.id}
          role="checkbox"
          leading={<BankAvatar shortName={bank.short_name} />}
          title={bank.name}
          subtitle={t("atms.count", { count: atmCount })}
          isChecked={bankIds.includes(bank.id)}
          onPress={() => toggleBankFilter(bank.id)}
        />
      ))}
    </Sheet>
  );
}
