import type { Suggestion } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BankAvatar } from "@/features/atms/components/bank-avatar";
import { ListRow } from "@/shared/components/ui/list-row";
import { formatAge } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { joinDetails } from "@/shared/lib/text";

type SuggestionRowProps = { suggestion: Suggestion; onPress: (suggestion: Suggestion) => void };

export function SuggestionRow({ suggestion, onPress }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { bank, note, created_at: createdAt } = suggestion;
  const ageText = t("admin.suggestions.sent", { time: formatAge(createdAt, now) });
  return (
    <ListRow
      leading={<BankAvatar shortName={bank?.short_name ?? "?"} />}
      title={bank?.name ?? t("admin.suggestions.unknownBank")}
      subtitle={joinDetails([ageText, note])}
      onPress={() => onPress(suggestion)}
    />
  );
}
