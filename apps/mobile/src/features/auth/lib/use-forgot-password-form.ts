import type { PasswordResetRequest } from "@laafi/api-types";
import { z } from "zod/v3";

import { playHaptic } from "@/shared/lib/haptics";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { createEmailSchema } from "./credential-fields";
import { requestPasswordReset } from "../services/credentials";

export function useForgotPasswordForm(defaultEmail: string): ApiForm<PasswordResetRequest> {
  return useApiForm({
    schema: z.object({ email: createEmailSchema() }),
    defaultValues: { email: defaultEmail },
    sendValues: requestPasswordReset,
    onSuccess: () => playHaptic("success"),
  });
}
