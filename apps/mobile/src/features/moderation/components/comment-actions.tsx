import type { Comment } from "@laafi/api-types";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/shared/components/ui/icon-button";

import { CommentActionSheet } from "./comment-action-sheet";

export function CommentActions({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t("moderation.commentOptions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CommentActionSheet comment={comment} onClose={() => setIsOpen(false)} />}
    </>
  );
}
