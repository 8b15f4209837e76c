import { t } from "i18next";
import { z } from "zod/v3";

import { countCharacters } from "./text";

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      t("errors.field.maxLength", { max: maxLength }),
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodType<string> {
  return createTextSchema(maxLength).refine((text) => text !== "", t("errors.field.required"));
}
