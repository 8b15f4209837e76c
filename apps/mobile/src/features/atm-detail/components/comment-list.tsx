import type { AtmDetail } from "@laafi/api-types";
import type { UseQueryResult } from "@tanstack/react-query";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { refreshAtms } from "@/features/atms/services/refresh";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { ErrorState } from "@/shared/components/ui/error-state";
import { ListSkeleton } from "@/shared/components/ui/skeleton";

import { CommentRow } from "./comment-row";

export function CommentList({ query }: { query: UseQueryResult<AtmDetail> }): ReactNode {
  const { t } = useTranslation();
  const { data: detail, error } = query;
  if (!detail) {
    if (error) return <ErrorState error={error} onRetry={refreshAtms} />;
    return <ListSkeleton rowCount={2} />;
  }
  if (detail.comments.length === 0) {
    return <EmptyState icon={MessageSquare} message={t("atmDetail.comments.empty")} />;
  }
  return detail.comments.map((comment) => (
    <CommentRow key={comment.id} comment={comment} servicedAt={detail.last_reset_at} />
  ));
}
