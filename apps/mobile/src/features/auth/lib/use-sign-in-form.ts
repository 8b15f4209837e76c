import type { LoginRequest } from "@laafi/api-types";
import { z } from "zod/v3";

import { playHaptic } from "@/shared/lib/haptics";
import { useApiForm, type ApiForm } from "@/shared/lib/use-api-form";

import { createEmailSchema, createPasswordSchema } from "./credential-fields";
import { signIn } from "../services/credentials";

export function useSignInForm(): ApiForm<LoginRequest> {
  return useApiForm({
    schema: z.object({ email: createEmailSchema(), password: createPasswordSchema() }),
    defaultValues: { email: "", password: "" },
    sendValues: signIn,
    onSuccess: () => playHaptic("success"),
  });
}
