import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/shared/components/ui/button";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { QueryContent } from "@/shared/components/ui/query-content";
import { Screen } from "@/shared/components/ui/screen";

import { SearchableAtmList } from "../components/searchable-atm-list";
import { adminAtmsQuery } from "../services/atms";

export function AtmListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ ...adminAtmsQuery, refetchOnMount: "always" });

  return (
    <Screen
      title={t("admin.atms.title")}
      footer={
        <Button
          icon={Plus}
          label={t("admin.atms.create")}
          onPress={() => router.navigate("/admin/atms/new")}
        />
      }
    >
      <QueryContent query={query} isPadded>
        {(atms) =>
          atms.length > 0 ? (
            <SearchableAtmList atms={atms} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon={MapPin}
              message={t("atms.empty")}
              action={{
                label: t("admin.home.import"),
                onPress: () => router.navigate("/admin/import"),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
