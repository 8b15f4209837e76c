import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAtmList } from "@/features/atms/lib/use-atm-data";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import {
  createParamsSchema,
  toParamsFormValues,
  type ParamsFormValues,
  type RuleValues,
} from "./params-schema";
import { RULE_EFFECTS, type RuleSection } from "./rule-effects";
import { updateParams } from "../services/params";

type ParamsForm = ApiForm<ParamsFormValues, RuleValues> & {
  describeEffect: (section: RuleSection) => string;
};

export function useParamsForm(currentRules: RuleValues): ParamsForm {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/admin");
  const atms = useAtmList().data?.atms ?? [];
  const schema = createParamsSchema();
  const defaultValues = toParamsFormValues(currentRules);
  const apiForm = useApiForm({
    schema,
    defaultValues,
    sendValues: updateParams,
    onSuccess: () => {
      showSuccessToast(t("admin.params.saved"));
      closeScreen();
    },
  });
  const { control, formState, trigger } = apiForm.form;
  const enteredValues = useWatch({ control });

  // An order error is shown on the upper field, and can also be corrected in the lower one.
  const hasOrderedFieldError = Boolean(
    formState.errors.fault_threshold ?? formState.errors.city_bounds,
  );
  useEffect(() => {
    if (hasOrderedFieldError) void trigger(["fault_threshold", "city_bounds"]);
  }, [enteredValues, hasOrderedFieldError, trigger]);

  function describeEffect(section: RuleSection): string {
    const { fieldNames, describeRules } = RULE_EFFECTS[section];
    // Saved values replace the other fields, so that an error in one leaves this sentence intact.
    const sectionValues = Object.fromEntries(fieldNames.map((name) => [name, enteredValues[name]]));
    const rules = schema.safeParse({ ...defaultValues, ...sectionValues }).data;
    return rules ? describeRules(rules, atms) : t("admin.params.effects.invalid");
  }

  return { ...apiForm, describeEffect };
}
