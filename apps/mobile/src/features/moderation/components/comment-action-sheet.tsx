import type { Comment } from "@laafi/api-types";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/shared/components/ui/confirm-sheet";
import { OptionRow } from "@/shared/components/ui/option-row";
import { showSuccessToast } from "@/shared/lib/toast";

import { deleteComment, flagComment, muteAuthor } from "../services/comments";

const ACTIONS = {
  flag: { icon: Flag, send: flagComment },
  mute: { icon: EyeOff, send: muteAuthor },
  delete: { icon: Trash, send: deleteComment },
};
const READER_ACTIONS = ["flag", "mute"] as const;

type CommentActionSheetProps = { comment: Comment; onClose: () => void };

/** Lets the author delete a comment, and any other reader flag it or mute its author. */
export function CommentActionSheet({ comment, onClose }: CommentActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [action, setAction] = useState<keyof typeof ACTIONS>(comment.is_mine ? "delete" : "flag");

  async function sendAction(): Promise<void> {
    await ACTIONS[action].send(comment.id);
    showSuccessToast(t(`moderation.${action}.done`));
  }

  return (
    <ConfirmSheet
      icon={ACTIONS[action].icon}
      title={t(comment.is_mine ? "moderation.delete.title" : "moderation.readerSheet.title")}
      subtitle={comment.comment}
      message={t(comment.is_mine ? "moderation.delete.message" : "moderation.readerSheet.message")}
      confirmLabel={t(`moderation.${action}.confirm`)}
      isDestructive={comment.is_mine}
      onConfirm={sendAction}
      onClose={onClose}
    >
      {!comment.is_mine && (
        <View role="radiogroup">
          {READER_ACTIONS.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              title={t(`moderation.${option}.option`)}
              subtitle={t(`moderation.${option}.description`)}
              isChecked={option === action}
              onPress={() => setAction(option)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
