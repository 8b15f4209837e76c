import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { MAX_ATM_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/features/atms/lib/limits";
import { usePositionSchema } from "@/features/map/lib/position-schema";
import { toPositionText, type PositionText } from "@/features/map/lib/position-text";
import type { Position } from "@/shared/lib/geo";
import { createRequiredTextSchema, createTextSchema } from "@/shared/lib/text-schema";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import type { ReviewRow } from "./review-rows";

type CandidateBank = Pick<ReviewRow, "bank_id" | "bank_name">;
type CandidateFields<Coordinates> = {
  name: string;
  bank: CandidateBank;
  position: Coordinates;
  note: string;
};

export type CandidateFormOptions = {
  row: ReviewRow;
  onSave: (editedRow: ReviewRow) => Promise<void>;
  onClose: () => void;
};

/** Keeps the valid coordinate of a row that has only one. */
function getInitialPosition({ lat, lon }: ReviewRow): PositionText {
  const text = toPositionText({ lat: lat ?? 0, lon: lon ?? 0 });
  return { lat: lat === null ? "" : text.lat, lon: lon === null ? "" : text.lon };
}

export function useCandidateForm(
  options: CandidateFormOptions,
): ApiForm<CandidateFields<PositionText>, CandidateFields<Position>> {
  const { row, onSave, onClose } = options;
  const { t } = useTranslation();
  const apiForm = useApiForm({
    schema: z.object({
      name: createRequiredTextSchema(MAX_ATM_NAME_LENGTH),
      bank: z.custom<CandidateBank>(),
      position: usePositionSchema(),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    defaultValues: {
      name: row.name,
      bank: { bank_id: row.bank_id, bank_name: row.bank_name },
      position: getInitialPosition(row),
      note: row.note ?? "",
    },
    sendValues: ({ name, bank, position, note }) =>
      onSave({ ...row, ...bank, ...position, name, note, position_error: null }),
    onSuccess: onClose,
  });

  // On a small screen, the position and its error are below the visible area.
  const positionNotice = apiForm.form.formState.errors.position && t("admin.atmForm.checkPosition");
  return { ...apiForm, errorMessage: positionNotice ?? apiForm.errorMessage };
}
