import clsx from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { playHaptic } from "@/shared/lib/haptics";

import { Typography } from "./typography";

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-surface-muted px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            className="min-h-12 flex-1 px-0.5 py-1 active:opacity-70"
          >
            <View
              className={clsx(
                "grow items-center justify-center rounded-xl border px-1",
                isSelected ? "border-divider bg-surface" : "border-surface-muted bg-surface-muted",
              )}
            >
              <Typography
                variant="chip"
                color={isSelected ? "foreground" : "muted"}
                className="max-w-full text-center"
              >
                {option.label}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
