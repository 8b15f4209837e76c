import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/shared/components/ui/form-loader";
import { MissingRecord } from "@/shared/components/ui/missing-record";

import { OperatorEditor } from "../components/operator-editor";
import { operatorsQuery } from "../services/operators";

export function OperatorAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: operatorId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ ...operatorsQuery, refetchOnMount: false });
  const title = t("operatorAccounts.detail.title");

  return (
    <FormLoader title={title} query={query}>
      {(operators) => {
        const operator = operators.find(({ id }) => id === operatorId);
        if (!operator) return <MissingRecord title={title} />;
        return <OperatorEditor key={operator.id} title={title} operator={operator} />;
      }}
    </FormLoader>
  );
}
