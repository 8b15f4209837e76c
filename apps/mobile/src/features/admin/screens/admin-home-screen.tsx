import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { refreshAtms } from "@/features/atms/services/refresh";
import { AccountButton } from "@/features/auth/components/account-button";
import { QueryContent } from "@/shared/components/ui/query-content";
import { ScrollScreen } from "@/shared/components/ui/scroll-screen";
import { SkeletonBlock, SkeletonGroup } from "@/shared/components/ui/skeleton";
import { useRefetchOnFocus } from "@/shared/lib/use-refetch-on-focus";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { AdminMenu } from "../components/admin-menu";
import { NetworkSummary } from "../components/network-summary";
import { overviewQuery } from "../services/overview";

export function AdminHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(overviewQuery);
  const { refetch } = query;
  const refreshControl = useRefreshControl(() => Promise.all([refetch(), refreshAtms()]));
  useRefetchOnFocus(refetch);

  return (
    <ScrollScreen
      title={t("admin.home.title")}
      actions={<AccountButton />}
      refreshControl={refreshControl}
    >
      <QueryContent
        query={query}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock className="h-20 rounded-xl" />
          </SkeletonGroup>
        }
      >
        {(overview) => <NetworkSummary overview={overview} />}
      </QueryContent>
      <AdminMenu overview={query.data} />
    </ScrollScreen>
  );
}
