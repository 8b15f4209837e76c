import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useMutation } from "@tanstack/react-query";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod/v3";

import { getErrorMessage } from "./api/error-message";
import { useSingleFlight } from "./use-single-flight";

type ApiFormOptions<Input extends FieldValues, Output, Result> = {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  sendValues: (values: Output) => Promise<Result>;
  onSuccess: (result: Result) => void;
  /** Attaches a server refusal to a field. Any other failure becomes `errorMessage`. */
  getFieldError?: (error: Error) => { name: FieldPath<Input>; message: string } | undefined;
};

export type ApiForm<Input extends FieldValues, Output = Input> = {
  form: UseFormReturn<Input, unknown, Output>;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** False from submission on, so that `onSuccess` can leave the screen without a question. */
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
};

/** Validation, one request at a time, and errors that keep the input: the base of each form hook. */
export function useApiForm<Input extends FieldValues, Output, Result>(
  options: ApiFormOptions<Input, Output, Result>,
): ApiForm<Input, Output> {
  const { schema, defaultValues, sendValues, onSuccess, getFieldError } = options;
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const mutation = useMutation({ mutationFn: (values: Output) => sendValues(values) });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  function showError(error: Error): void {
    const fieldError = getFieldError?.(error);
    if (fieldError) form.setError(fieldError.name, { message: fieldError.message });
    else form.setError("root", { message: getErrorMessage(error) });
  }

  const submit = useSingleFlight(
    form.handleSubmit((values) => mutation.mutateAsync(values).then(onSuccess, showError)),
  );

  return {
    form,
    submit,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorMessage: errors.root?.message,
  };
}
