import type { Suggestion } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/shared/components/ui/form-loader";
import { MissingRecord } from "@/shared/components/ui/missing-record";

import { AtmForm } from "../components/atm-form";
import { adminAtmsQuery } from "../services/atms";
import { acceptSuggestion, suggestionQueueQuery } from "../services/suggestions";

type PrefilledFormProps = { title: string; initialSuggestion: Suggestion | undefined };

function PrefilledForm({ title, initialSuggestion }: PrefilledFormProps): ReactNode {
  // An accepted suggestion leaves the queue while the form may still be uploading its photo.
  const [suggestion] = useState(initialSuggestion);
  const atmsQuery = useQuery(adminAtmsQuery);
  if (!suggestion) return <MissingRecord title={title} />;

  const { lat, lon, bank, note } = suggestion;
  return (
    <FormLoader title={title} query={atmsQuery}>
      {() => (
        <AtmForm
          title={title}
          suggestedAtm={{ lat, lon, bank_id: bank?.id, note }}
          saveAtm={(atmId, body) => acceptSuggestion(suggestion.id, atmId, body)}
        />
      )}
    </FormLoader>
  );
}

export function AcceptSuggestionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: suggestionId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(suggestionQueueQuery);
  const title = t("admin.suggestions.acceptTitle");

  return (
    <FormLoader title={title} query={query}>
      {({ suggestions }) => (
        <PrefilledForm
          key={suggestionId}
          title={title}
          initialSuggestion={suggestions.find(({ id }) => id === suggestionId)}
        />
      )}
    </FormLoader>
  );
}
