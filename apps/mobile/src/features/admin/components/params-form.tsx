import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { COORDINATE_KEYBOARD_TYPE } from "@/features/map/lib/position-text";
import { Button } from "@/shared/components/ui/button";
import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { Icon } from "@/shared/components/ui/icon";
import { InlineError } from "@/shared/components/ui/inline-error";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { Typography } from "@/shared/components/ui/typography";

import type { RuleValues } from "../lib/params-schema";
import { useParamsForm } from "../lib/use-params-form";

const SECTIONS = [
  { section: "thresholds", rows: [["warn_threshold", "fault_threshold"]] },
  { section: "durations", rows: [["decay_hours"], ["expiry_hours"]] },
  { section: "cooldown", rows: [["cooldown_minutes"]] },
  {
    section: "bounds",
    rows: [
      ["city_bounds.minLat", "city_bounds.maxLat"],
      ["city_bounds.minLon", "city_bounds.maxLon"],
    ],
  },
] as const;

export function ParamsForm({ currentRules }: { currentRules: RuleValues }): ReactNode {
  const { t } = useTranslation();
  const { form, describeEffect, submit, isSubmitting, hasUnsavedChanges, errorMessage } =
    useParamsForm(currentRules);

  return (
    <ScrollScreen
      title={t("admin.params.title")}
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button label={t("common.save")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View className="gap-8">
        {SECTIONS.map(({ section, rows }) => (
          <View key={section} className="gap-3">
            <Typography role="heading" variant="section">
              {t(`admin.params.sections.${section}`)}
            </Typography>
            {rows.map((fieldNames) => (
              <View key={fieldNames[0]} className="flex-row gap-3">
                {fieldNames.map((name) => (
                  <View key={name} className="flex-1">
                    <FormTextField
                      control={form.control}
                      name={name}
                      label={t(`admin.params.fields.${name}`)}
                      keyboardType={section === "bounds" ? COORDINATE_KEYBOARD_TYPE : "number-pad"}
                    />
                  </View>
                ))}
              </View>
            ))}
            <View className="flex-row gap-2 px-1">
              <Icon icon={CornerDownRight} color="muted" size={18} />
              <Typography variant="label" className="flex-1">
                {describeEffect(section)}
              </Typography>
            </View>
          </View>
        ))}
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScrollScreen>
  );
}
