import clsx from "clsx";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BaseInput } from "./base-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

type SearchFieldProps = {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        "min-h-[52px] flex-row items-center rounded-lg border bg-surface-muted pl-4",
        isFocused ? "border-primary" : "border-surface-muted",
      )}
    >
      <Icon icon={Search} color="muted" />
      <BaseInput
        role="searchbox"
        aria-label={t("common.search")}
        value={value}
        placeholder={placeholder}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-2.5 py-3.5"
      />
      {value !== "" && (
        <IconButton
          icon={X}
          variant="plain"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
