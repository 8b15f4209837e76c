import clsx from "clsx";
import { useState, type ReactNode } from "react";

import { BaseInput, type BaseInputProps } from "./base-input";
import { FieldFrame, type FieldFrameProps } from "./field-frame";

export type TextFieldProps = BaseInputProps &
  FieldFrameProps & {
    /** Draws the error border when the message is shown elsewhere, as under a pair of fields. */
    isInvalid?: boolean;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  isInvalid,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused} isInvalid={isInvalid}>
      <BaseInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx("px-4 py-3.5", inputProps.multiline && "max-h-40 min-h-[88px]")}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}
