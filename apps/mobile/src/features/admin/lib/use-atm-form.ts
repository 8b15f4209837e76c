import type { AdminAtm, AtmInputRequest } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { MAX_ATM_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/features/atms/lib/limits";
import { usePositionSchema } from "@/features/map/lib/position-schema";
import { parsePosition, toPositionText, type PositionText } from "@/features/map/lib/position-text";
import { uploadAtmPhoto } from "@/features/photos/services/photos";
import { hasErrorCode } from "@/shared/lib/api/api-error";
import { getErrorMessage } from "@/shared/lib/api/error-message";
import type { Position } from "@/shared/lib/geo";
import { createRequiredTextSchema, createTextSchema } from "@/shared/lib/text-schema";
import { showSuccessToast } from "@/shared/lib/toast";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";
import { useCloseScreen } from "@/shared/lib/use-close-screen";

import { findProbableDuplicate, type NearestAtm } from "./nearest-atm";
import { adminAtmsQuery } from "../services/atms";

type AtmFormValues<PositionValue> = {
  name: string;
  bank_id: string;
  position: PositionValue;
  note: string;
  photoUri: string | null;
};

type AtmForm = ApiForm<AtmFormValues<PositionText>, AtmFormValues<Position>> & {
  duplicate: NearestAtm<AdminAtm> | undefined;
  closeIfUnchanged: () => void;
};

export type AtmFormOptions = {
  /** The ATM to edit. Without it, the form creates one. */
  storedAtm?: AdminAtm;
  /** The initial values of a new ATM. */
  suggestedAtm?: Position & Partial<Pick<AdminAtm, "bank_id" | "note">>;
  saveAtm: (atmId: string, body: AtmInputRequest) => Promise<AdminAtm>;
};

class PhotoUploadError extends Error {}

export function useAtmForm({ storedAtm, suggestedAtm, saveAtm }: AtmFormOptions): AtmForm {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/admin/atms");
  const [atmId] = useState(() => storedAtm?.id ?? randomUUID());
  const initialAtm = storedAtm ?? suggestedAtm;

  const apiForm = useApiForm({
    schema: z.object({
      name: createRequiredTextSchema(MAX_ATM_NAME_LENGTH),
      bank_id: z.string().min(1, t("errors.field.required")),
      position: usePositionSchema(),
      note: createTextSchema(MAX_NOTE_LENGTH),
      photoUri: z.string().nullable(),
    }),
    defaultValues: {
      name: storedAtm?.name ?? "",
      bank_id: initialAtm?.bank_id ?? "",
      position: toPositionText(initialAtm),
      note: initialAtm?.note ?? "",
      photoUri: null,
    },
    sendValues: async ({ position, photoUri, ...fields }) => {
      const atm = await saveAtm(atmId, { ...fields, ...position });
      if (photoUri) {
        await uploadAtmPhoto({ atmId: atm.id, uri: photoUri }).catch((error: unknown) => {
          throw new PhotoUploadError(getErrorMessage(error));
        });
      }
      return atm;
    },
    onSuccess: ({ name }) => {
      showSuccessToast(t("admin.atmForm.saved", { name }));
      closeScreen();
    },
    getFieldError: (error) => {
      if (error instanceof PhotoUploadError) {
        const message = t("admin.atmForm.photoFailed", { reason: error.message });
        return { name: "photoUri", message };
      }
      return hasErrorCode(error, "outside_city")
        ? { name: "position", message: getErrorMessage(error) }
        : undefined;
    },
  });

  const { control, formState } = apiForm.form;
  const { data: atms } = useQuery(adminAtmsQuery);
  const [bankId, positionText] = useWatch({ control, name: ["bank_id", "position"] });
  const duplicate = useMemo(() => {
    const position = parsePosition(positionText);
    if (!atms || !position) return undefined;
    return findProbableDuplicate(atms, { id: atmId, bank_id: bankId, ...position });
  }, [atms, atmId, bankId, positionText]);
  const { bank_id: isBankChanged, position: isMoved } = formState.dirtyFields;
  const isPlacementNew = !storedAtm || isBankChanged || isMoved;
  // These two fields take no focus, so their own errors can be outside the visible area.
  const { errors } = formState;
  const positionNotice = errors.position && t("admin.atmForm.checkPosition");
  const bankNotice = errors.bank_id && t("admin.atmForm.chooseBank");

  return {
    ...apiForm,
    errorMessage: errors.photoUri?.message ?? positionNotice ?? bankNotice ?? apiForm.errorMessage,
    duplicate: isPlacementNew ? duplicate : undefined,
    closeIfUnchanged: () => {
      if (!apiForm.hasUnsavedChanges) closeScreen();
    },
  };
}
