import Inbox from "lucide-react-native/icons/inbox";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/shared/components/ui/chip";
import { ChipRow } from "@/shared/components/ui/chip-row";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { PaginatedList } from "@/shared/components/ui/paginated-list";
import { useCursorQuery } from "@/shared/lib/api/use-cursor-query";

import { QueueRow } from "./queue-row";
import { fetchQueuePage, QUEUE_KEY, type Queue } from "../services/admin";

const QUEUES: Queue[] = ["pending", "hidden", "comments", "reports"];

export function ReportQueue(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<Queue>("pending");
  const query = useCursorQuery([...QUEUE_KEY, queue], (cursor) => fetchQueuePage(queue, cursor));
  const showAllAction = { label: t("moderation.showReports"), onPress: () => setQueue("reports") };

  return (
    <>
      <ChipRow>
        {QUEUES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`moderation.queues.${option}.label`)}
            isSelected={option === queue}
            onPress={() => setQueue(option)}
          />
        ))}
      </ChipRow>
      <PaginatedList
        key={queue}
        query={query}
        renderItem={(report) => <QueueRow report={report} />}
        emptyState={
          <EmptyState
            icon={queue === "pending" ? ShieldCheck : Inbox}
            message={t(`moderation.queues.${queue}.empty`)}
            action={queue === "reports" ? undefined : showAllAction}
          />
        }
      />
    </>
  );
}
