import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { InlineError } from "./inline-error";
import { Typography } from "./typography";

export type FieldFrameProps = { label: string; hint?: string; error?: string };

type FieldState = { isFocused?: boolean; isInvalid?: boolean };

function getStateClasses({ isFocused, isInvalid }: FieldState): string {
  if (isInvalid) return "border-error bg-surface-muted";
  return isFocused ? "border-primary bg-primary-soft" : "border-surface-muted bg-surface-muted";
}

/** The label, box, hint and error that text and select fields share. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  isInvalid = Boolean(error),
  children,
}: FieldFrameProps & FieldState & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Typography aria-hidden variant="label" color="muted" className="px-1">
        {label}
      </Typography>
      <View
        className={clsx(
          "min-h-[52px] flex-row items-center rounded-lg border",
          getStateClasses({ isFocused, isInvalid }),
        )}
      >
        {children}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <Typography variant="label" color="muted" className="px-1">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}
