import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PasswordField } from "@/features/auth/components/password-field";
import { OptionRow } from "@/shared/components/ui/option-row";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";
import { Typography } from "@/shared/components/ui/typography";
import { LANGUAGES } from "@/shared/lib/preferences";

import { ACCESS_METHODS, type NewOperatorValues } from "../lib/use-new-operator-form";

export function AccessFields({ control }: { control: Control<NewOperatorValues> }): ReactNode {
  const { t } = useTranslation();
  const { field: methodField } = useController({ control, name: "accessMethod" });
  const { field: languageField } = useController({ control, name: "language" });

  return (
    <View className="gap-3 pt-2">
      <SegmentedControl
        options={ACCESS_METHODS.map((value) => ({
          value,
          label: t(`operatorAccounts.create.methods.${value}`),
        }))}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      <Typography variant="label" color="muted" className="px-1">
        {t(`operatorAccounts.create.${methodField.value}Hint`)}
      </Typography>
      {methodField.value === "password" ? (
        <PasswordField
          control={control}
          name="password"
          label={t("auth.password.label")}
          hint={t("auth.password.hint")}
          autoComplete="new-password"
        />
      ) : (
        <View role="radiogroup" className="px-1">
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              role="radio"
              title={t(`operatorAccounts.create.languages.${language}`)}
              isChecked={language === languageField.value}
              onPress={() => languageField.onChange(language)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
