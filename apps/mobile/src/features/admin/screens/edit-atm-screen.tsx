import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/shared/components/ui/form-loader";
import { MissingRecord } from "@/shared/components/ui/missing-record";

import { AtmForm } from "../components/atm-form";
import { adminAtmsQuery, updateAtm } from "../services/atms";

export function EditAtmScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: atmId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(adminAtmsQuery);
  const title = t("admin.atms.edit");

  return (
    <FormLoader title={title} query={query}>
      {(atms) => {
        const atm = atms.find(({ id }) => id === atmId);
        if (!atm) return <MissingRecord title={title} />;
        return <AtmForm key={atm.id} title={title} storedAtm={atm} saveAtm={updateAtm} />;
      }}
    </FormLoader>
  );
}
