import type { Suggestion } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import Inbox from "lucide-react-native/icons/inbox";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";
import { Typography } from "@/shared/components/ui/typography";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { SuggestionRow } from "../components/suggestion-row";
import { SuggestionSheet } from "../components/suggestion-sheet";
import { suggestionQueueQuery } from "../services/suggestions";

function RemainingCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <Typography variant="label" color="muted" className="py-4 text-center">
      {t("admin.suggestions.remaining", { count })}
    </Typography>
  );
}

export function SuggestionQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(suggestionQueueQuery);
  const refreshControl = useRefreshControl(query.refetch);
  const [openSuggestion, setOpenSuggestion] = useState<Suggestion | null>(null);
  const refreshAction = {
    label: t("admin.suggestions.refresh"),
    isLoading: query.isFetching,
    onPress: query.refetch,
  };

  return (
    <Screen title={t("admin.suggestions.title")}>
      <QueryContent query={query} isPadded>
        {({ suggestions, pending_count: pendingCount }) => (
          <FlatList
            data={suggestions}
            keyExtractor={(suggestion) => suggestion.id}
            renderItem={({ item }) => (
              <SuggestionRow suggestion={item} onPress={setOpenSuggestion} />
            )}
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20 }}
            ListEmptyComponent={
              <EmptyState
                icon={Inbox}
                message={t("admin.suggestions.empty")}
                action={refreshAction}
              />
            }
            ListFooterComponent={<RemainingCount count={pendingCount - suggestions.length} />}
          />
        )}
      </QueryContent>
      {openSuggestion && (
        <SuggestionSheet suggestion={openSuggestion} onClose={() => setOpenSuggestion(null)} />
      )}
    </Screen>
  );
}
