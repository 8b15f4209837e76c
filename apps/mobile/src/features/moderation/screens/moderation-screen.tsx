import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DiscardGuard } from "@/shared/components/ui/discard-guard";
import { Screen } from "@/shared/components/ui/screen";
import { SegmentedControl } from "@/shared/components/ui/segmented-control";

import { BlockList } from "../components/block-list";
import { BlockedTermForm } from "../components/blocked-term-form";
import { BlockedTermList } from "../components/blocked-term-list";
import { ReportQueue } from "../components/report-queue";
import { useBlockedTermForm } from "../lib/use-blocked-term-form";

const TABS = ["reports", "blocks", "terms"] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>("reports");
  // Held here, so that a typed term survives a change of tab.
  const termForm = useBlockedTermForm();
  const options = TABS.map((tab) => ({ value: tab, label: t(`moderation.tabs.${tab}`) }));

  return (
    <Screen title={t("moderation.title")}>
      <View className="px-5 pb-1">
        <SegmentedControl options={options} value={activeTab} onChange={setActiveTab} />
      </View>
      {activeTab === "reports" && <ReportQueue />}
      {activeTab === "blocks" && <BlockList onShowReports={() => setActiveTab("reports")} />}
      {activeTab === "terms" && <BlockedTermList header={<BlockedTermForm {...termForm} />} />}
      <DiscardGuard hasUnsavedChanges={termForm.form.formState.isDirty} />
    </Screen>
  );
}
