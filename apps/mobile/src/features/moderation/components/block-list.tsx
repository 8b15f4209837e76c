import type { DeviceBlock } from "@laafi/api-types";
import { useQuery } from "@tanstack/react-query";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Typography } from "@/shared/components/ui/typography";
import { formatCalendarTime } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { ReportExcerpt } from "./report-excerpt";
import { UnblockButton } from "./unblock-button";
import { blocksQuery } from "../services/admin";

function BlockRow({ block }: { block: DeviceBlock }): ReactNode {
  const { t } = useTranslation();
  const time = formatCalendarTime(Date.parse(block.blocked_at), useServerNow());
  const description = t("moderation.blocks.since", { time });
  return (
    <View role="listitem" className="gap-1 border-b border-divider pb-2 pt-3.5">
      {block.report && <ReportExcerpt report={block.report} />}
      <View className="flex-row items-center gap-3">
        <Typography variant="label" weight="semibold" color="error" className="flex-1">
          {description}
        </Typography>
        <UnblockButton blockId={block.id} subject={block.report?.atm_name ?? description} />
      </View>
    </View>
  );
}

export function BlockList({ onShowReports }: { onShowReports: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(blocksQuery);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryContent query={query} isPadded>
      {(blocks) => (
        <FlatList
          data={blocks}
          renderItem={({ item }) => <BlockRow block={item} />}
          refreshControl={refreshControl}
          contentContainerClassName="grow px-5 pb-6"
          ListEmptyComponent={
            <EmptyState
              icon={Smartphone}
              message={t("moderation.blocks.empty")}
              action={{ label: t("moderation.showReports"), onPress: onShowReports }}
            />
          }
        />
      )}
    </QueryContent>
  );
}
