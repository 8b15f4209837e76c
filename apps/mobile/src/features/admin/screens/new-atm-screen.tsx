import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "@/shared/components/ui/form-loader";

import { AtmForm } from "../components/atm-form";
import { adminAtmsQuery, createAtm } from "../services/atms";

export function NewAtmScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t("admin.atms.create");
  // The duplicate warning needs the list.
  const query = useQuery(adminAtmsQuery);
  return (
    <FormLoader title={title} query={query}>
      {() => <AtmForm title={title} saveAtm={createAtm} />}
    </FormLoader>
  );
}
