import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ListRow } from "@/shared/components/ui/list-row";
import { OptionRow } from "@/shared/components/ui/option-row";
import { Sheet } from "@/shared/components/ui/sheet";

type ChoiceRowProps<Value> = {
  icon: LucideIcon;
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

/** Shows the current value of a preference, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { icon, title, options, value, getLabel, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <OptionRow
                key={option}
                role="radio"
                title={getLabel(option)}
                isChecked={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
