import type { Overview } from "@laafi/api-types";
import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Upload from "lucide-react-native/icons/upload";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/shared/components/ui/badge";
import { ListRow } from "@/shared/components/ui/list-row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { formatNumber } from "@/shared/lib/format";

type MenuRowProps = {
  href: Href;
  icon: LucideIcon;
  title: string;
  totalCount?: number;
  pendingCount?: number;
};

function MenuRow({ href, icon, title, totalCount, pendingCount = 0 }: MenuRowProps): ReactNode {
  const { t } = useTranslation();
  const pendingLabel = t("admin.home.pending", { pendingCount });
  return (
    <ListRow
      icon={icon}
      title={title}
      value={totalCount === undefined ? undefined : formatNumber(totalCount)}
      trailing={pendingCount > 0 && <Badge tone="primary" label={pendingLabel} />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function AdminMenu({ overview }: { overview: Overview | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("admin.home.network")} />
      <MenuRow
        href="/admin/atms"
        icon={MapPin}
        title={t("admin.atms.title")}
        totalCount={overview?.atm_count}
      />
      <MenuRow
        href="/admin/banks"
        icon={Landmark}
        title={t("banks.title")}
        totalCount={overview?.bank_count}
      />
      <MenuRow href="/admin/import" icon={Download} title={t("admin.home.import")} />
      <MenuRow href="/admin/import?source=file" icon={Upload} title={t("imports.file.title")} />

      <SectionTitle title={t("admin.home.monitoring")} />
      <MenuRow
        href="/admin/moderation"
        icon={Flag}
        title={t("admin.home.moderation")}
        pendingCount={overview?.pending_comment_count}
      />
      <MenuRow
        href="/admin/suggestions"
        icon={MapPinPlus}
        title={t("admin.suggestions.title")}
        pendingCount={overview?.pending_suggestion_count}
      />
      <MenuRow href="/operator" icon={Wrench} title={t("operator.title")} />
      <MenuRow href="/statistics" icon={ChartColumn} title={t("statistics.title")} />

      <SectionTitle title={t("common.settings")} />
      <MenuRow
        href="/admin/operators"
        icon={Users}
        title={t("operatorAccounts.title")}
        totalCount={overview?.operator_count}
      />
      <MenuRow href="/admin/params" icon={SlidersHorizontal} title={t("admin.params.title")} />
    </>
  );
}
