import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/shared/components/ui/banner";

import { AtmForm } from "../components/atm-form";
import { FormLoader } from "../components/form-loader";
import { MissingRecord } from "../components/missing-record";
import { RetirementButton } from "../components/retirement-button";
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
        return (
          <AtmForm
            key={atm.id}
            title={title}
            initialAtm={atm}
            saveAtm={updateAtm}
            aboveFields={
              !atm.active && (
                <>
                  <Banner icon={EyeOff} tone="muted" message={t("admin.atmForm.retiredNotice")} />
                  <RetirementButton atm={atm} />
                </>
              )
            }
            belowFields={atm.active && <RetirementButton atm={atm} />}
          />
        );
      }}
    </FormLoader>
  );
}
