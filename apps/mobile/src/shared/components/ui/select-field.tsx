import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { FieldFrame, type FieldFrameProps } from "./field-frame";
import { Icon } from "./icon";
import { Typography } from "./typography";

type SelectFieldProps = FieldFrameProps & {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
};

/** Shows the current choice; `onPress` opens the sheet of options. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={frameProps.label}
        aria-valuetext={value ?? placeholder}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2 px-4 py-3.5 active:opacity-70"
      >
        <Typography variant="input" color={value ? "foreground" : "muted"} className="flex-1">
          {value ?? placeholder}
        </Typography>
        <Icon icon={ChevronDown} />
      </Pressable>
    </FieldFrame>
  );
}
