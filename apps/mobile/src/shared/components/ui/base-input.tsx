import clsx from "clsx";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { TYPE_SCALE } from "@/shared/lib/theme/tokens";
import { useTheme } from "@/shared/lib/theme/use-theme";

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput without a box. The enclosing field draws the focus state. */
export function BaseInput({ className, ...inputProps }: BaseInputProps): ReactNode {
  const { palette, scheme } = useTheme();
  return (
    <TextInput
      className={clsx("min-w-0 flex-1 font-regular text-input text-foreground", className)}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TYPE_SCALE.input.maxScale}
      {...inputProps}
    />
  );
}
