import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { useBanksById } from "@/features/atms/lib/use-atm-data";

import { BankSelectField } from "./bank-select-field";
import { useBanks } from "../lib/use-banks";

type BankFieldProps<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  /** The field holds a bank id, or an empty string before the choice. */
  name: FieldPathByValue<Input, string>;
};

export function BankField<Input extends FieldValues, Output>(
  props: BankFieldProps<Input, Output>,
): ReactNode {
  const { field, fieldState } = useController(props);
  // The public list is stored on the phone, so it names the bank until the admin list loads.
  const publicBank = useBanksById().get(field.value);
  const selectedBank = useBanks().data?.find(({ id }) => id === field.value) ?? publicBank;

  return (
    <BankSelectField
      bankId={field.value}
      bankName={selectedBank?.name}
      error={fieldState.error?.message}
      onSelect={(bank) => field.onChange(bank.id)}
    />
  );
}
