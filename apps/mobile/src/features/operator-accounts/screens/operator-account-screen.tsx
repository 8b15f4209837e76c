import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { goBack } from "@/shared/lib/navigation";

import { OperatorEditor } from "../components/operator-editor";
import { operatorsQuery } from "../services/operators";

export function OperatorAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ ...operatorsQuery, refetchOnMount: false });

  return (
    <ScrollScreen title={t("operatorAccounts.detail.title")}>
      <QueryContent query={query}>
        {(operators) => {
          const operator = operators.find((candidate) => candidate.id === id);
          return operator ? (
            <OperatorEditor operator={operator} />
          ) : (
            <EmptyState
              icon={UserRoundX}
              message={t("errors.api.not_found")}
              action={{ label: t("common.close"), onPress: goBack }}
            />
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}
