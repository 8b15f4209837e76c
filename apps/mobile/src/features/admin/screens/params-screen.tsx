import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { FormLoader } from "@/shared/components/ui/form-loader";

import { ParamsForm } from "../components/params-form";

export function ParamsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useParams();
  return (
    <FormLoader title={t("admin.params.title")} query={query}>
      {(params) => <ParamsForm currentRules={params} />}
    </FormLoader>
  );
}
