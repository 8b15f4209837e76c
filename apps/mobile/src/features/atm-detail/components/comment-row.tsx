import type { Comment } from "@laafi/api-types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommentActions } from "@/features/moderation/components/comment-actions";
import { StateGlyph } from "@/shared/components/ui/state-glyph";
import { Typography } from "@/shared/components/ui/typography";
import { formatAge } from "@/shared/lib/format";
import { useServerNow } from "@/shared/lib/server-clock";
import { joinDetails } from "@/shared/lib/text";

type CommentRowProps = { comment: Comment; servicedAt: string | null };

export function CommentRow({ comment, servicedAt }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const isBeforeServicing =
    servicedAt !== null && Date.parse(comment.created_at) <= Date.parse(servicedAt);
  const heading = comment.fault_reason
    ? t(`atms.faultReason.${comment.fault_reason}`)
    : t(`atms.reportKind.${comment.kind}`);
  const details = joinDetails([
    formatAge(comment.created_at, now),
    comment.is_mine && t("atmDetail.comments.mine"),
    isBeforeServicing && t("atmDetail.comments.beforeServicing"),
  ]);

  return (
    <View className="flex-row border-b border-divider">
      <View accessible className="flex-1 flex-row gap-3.5 py-3">
        <StateGlyph state={comment.kind === "fault" ? "ERROR" : "OK"} size={22} />
        <View className="flex-1 gap-0.5 pt-0.5">
          <Typography variant="label" color="muted">
            <Typography variant="label" weight="semibold">
              {heading}
            </Typography>
            {` · ${details}`}
          </Typography>
          <Typography color={isBeforeServicing ? "muted" : "foreground"}>
            {comment.comment}
          </Typography>
        </View>
      </View>
      <View className="-mr-3">
        <CommentActions comment={comment} />
      </View>
    </View>
  );
}
