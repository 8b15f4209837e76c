import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { FormTextField } from "@/shared/components/ui/form-text-field";
import { Typography } from "@/shared/components/ui/typography";
import { openLegalPage } from "@/shared/lib/legal-pages";
import { countCharacters } from "@/shared/lib/text";

import { MAX_COMMENT_LENGTH, type ReportFormValues } from "../lib/use-report-form";

export function CommentField({ control }: { control: Control<ReportFormValues> }): ReactNode {
  const { t } = useTranslation();
  const expiryHours = useParams().data?.expiry_hours;
  const length = countCharacters(useWatch({ control, name: "comment" }).trim());
  return (
    <View className="gap-1.5">
      {/* No maxLength: it counts UTF-16 units, and would cut pasted text without a word. */}
      <FormTextField
        control={control}
        name="comment"
        label={t("reports.comment.label")}
        placeholder={t("reports.comment.placeholder")}
        multiline
      />
      <View className="flex-row justify-between gap-4 px-1">
        <Typography variant="label" color="muted" className="flex-1">
          {expiryHours ? t("reports.comment.visibility", { hours: expiryHours }) : null}
        </Typography>
        <Typography
          variant="label"
          color={length > MAX_COMMENT_LENGTH ? "error" : "muted"}
          isTabular
        >
          {`${length}/${MAX_COMMENT_LENGTH}`}
        </Typography>
      </View>
      <Typography variant="meta" color="muted" className="px-1">
        {t("reports.terms.notice")}{" "}
        <Typography
          role="link"
          variant="meta"
          weight="semibold"
          color="primary"
          className="underline"
          onPress={() => openLegalPage("terms")}
        >
          {t("reports.terms.link")}
        </Typography>
        .
      </Typography>
    </View>
  );
}
