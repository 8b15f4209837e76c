import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";

import { OperatorList } from "../components/operator-list";
import { operatorsQuery } from "../services/operators";

export function OperatorListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(operatorsQuery);
  return (
    <Screen
      title={t("operatorAccounts.title")}
      footer={
        <Button
          icon={Plus}
          label={t("operatorAccounts.create.title")}
          onPress={() => router.navigate("/admin/operators/new")}
        />
      }
    >
      <QueryContent isPadded query={query}>
        {(operators) => <OperatorList operators={operators} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
