import type { BlockedTerm } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import ListX from "lucide-react-native/icons/list-x";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { IconButton } from "@/shared/components/ui/icon-button";
import { ListRow } from "@/shared/components/ui/list-row";
import { QueryContent } from "@/shared/components/ui/query-content";
import { showSuccessToast } from "@/shared/lib/toast";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { blockedTermsQuery, removeBlockedTerm } from "../services/admin";

export function BlockedTermList({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(blockedTermsQuery);
  const refreshControl = useRefreshControl(query.refetch);
  const [termToRemove, setTermToRemove] = useState<BlockedTerm | null>(null);

  function renderRemoveButton(blockedTerm: BlockedTerm): ReactNode {
    return (
      <IconButton
        icon={Trash}
        variant="plain"
        label={t("moderation.terms.remove.action", { term: blockedTerm.term })}
        onPress={() => setTermToRemove(blockedTerm)}
      />
    );
  }

  return (
    <>
      <QueryContent query={query} isPadded>
        {(terms) => (
          <FlatList
            data={terms}
            renderItem={({ item }) => (
              <ListRow title={item.term} trailing={renderRemoveButton(item)} />
            )}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerClassName="grow px-5 pb-6"
            ListHeaderComponent={header}
            ListEmptyComponent={<EmptyState icon={ListX} message={t("moderation.terms.empty")} />}
          />
        )}
      </QueryContent>
      {termToRemove && (
        <ConfirmSheet
          icon={Trash}
          title={t("moderation.terms.remove.title")}
          subtitle={termToRemove.term}
          message={t("moderation.terms.remove.message")}
          confirmLabel={t("moderation.terms.remove.confirm")}
          isDestructive
          onConfirm={async () => {
            await removeBlockedTerm(termToRemove.id);
            showSuccessToast(t("moderation.terms.remove.done"));
          }}
          onClose={() => setTermToRemove(null)}
        />
      )}
    </>
  );
}
