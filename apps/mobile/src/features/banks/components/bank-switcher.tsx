import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsAdmin } from "@/features/auth/lib/session";
import { Chip } from "@/shared/components/ui/chip";

import { BankPickerSheet } from "./bank-picker-sheet";
import { useSelectedBankId } from "../lib/use-selected-bank-id";

/** Lets an admin switch the screen between the whole city and one bank. */
export function BankSwitcher({ bankName }: { bankName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const bankId = useSelectedBankId();
  const [isPicking, setIsPicking] = useState(false);
  if (!isAdmin) return null;

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        role="radio"
        label={t("banks.wholeCity")}
        isSelected={bankId === undefined}
        onPress={() => router.setParams({ bankId: undefined })}
      />
      <Chip
        role="button"
        label={bankName ?? t("banks.oneBank")}
        trailingIcon={ChevronDown}
        isSelected={bankId !== undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BankPickerSheet
          selectedId={bankId}
          onSelect={(bank) => router.setParams({ bankId: bank.id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
