import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { MAX_NOTE_LENGTH } from "@/features/atms/lib/limits";
import { usePositionSchema } from "@/features/map/lib/position-schema";
import { toPositionText, type PositionText } from "@/features/map/lib/position-text";
import { useIdempotencyKey } from "@/features/reports/lib/use-idempotency-key";
import type { Position } from "@/shared/lib/geo";
import { createTextSchema } from "@/shared/lib/text-schema";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { sendSuggestion } from "../services/suggestions";

type SuggestionFormValues<PositionValue> = {
  position: PositionValue;
  bank_id: string | null;
  note: string;
};

type SuggestionForm = ApiForm<SuggestionFormValues<PositionText>, SuggestionFormValues<Position>>;

export function useSuggestionForm(): SuggestionForm {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/");
  const getIdempotencyKey = useIdempotencyKey();

  return useApiForm({
    schema: z.object({
      position: usePositionSchema(),
      bank_id: z.string().nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    defaultValues: { position: toPositionText(null), bank_id: null, note: "" },
    sendValues: ({ position, ...fields }) => {
      const suggestion = { ...position, ...fields };
      return sendSuggestion(suggestion, getIdempotencyKey(suggestion));
    },
    onSuccess: () => {
      showSuccessToast(t("suggestions.sent"));
      closeScreen();
    },
  });
}
