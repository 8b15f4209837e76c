import type { Atm, AtmDetail } from "@laafi/api-types";
import type { UseQueryResult } from "@tanstack/react-query";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { refreshAtms } from "@/features/atms/services/refresh";
import { EmptyState } from "@/shared/components/ui/empty-state";
import { ErrorState } from "@/shared/components/ui/error-state";
import { ListSkeleton } from "@/shared/components/ui/skeleton";

import { CommentRow } from "./comment-row";
import { useExpiryCutoff } from "../lib/use-expiry-cutoff";

type CommentListProps = { atm: Atm; query: UseQueryResult<AtmDetail> };

export function CommentList({ atm, query }: CommentListProps): ReactNode {
  const { t } = useTranslation();
  const { data: detail, error, isFetching } = query;
  const cutoff = useExpiryCutoff();
  const comments = detail?.comments.filter(({ created_at }) => Date.parse(created_at) > cutoff);
  if (comments?.length) {
    return comments.map((comment) => (
      <CommentRow key={comment.id} comment={comment} servicedAt={atm.last_reset_at} />
    ));
  }
  // A cached detail from before the last report cannot show that there is no comment.
  const isUnknown = detail?.last_report_at !== atm.last_report_at;
  if (isUnknown && isFetching) return <ListSkeleton rowCount={2} />;
  if (isUnknown && error) return <ErrorState error={error} onRetry={refreshAtms} />;
  return <EmptyState icon={MessageSquare} message={t("atmDetail.comments.empty")} />;
}
