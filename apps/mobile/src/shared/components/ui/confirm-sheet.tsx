import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { getErrorMessage } from "@/shared/lib/api/error-message";
import { useSingleFlight } from "@/shared/lib/use-single-flight";

import { Button } from "./button";
import { IconTile } from "./icon-tile";
import { InlineError } from "./inline-error";
import { Sheet } from "./sheet";
import { Typography } from "./typography";

type ConfirmSheetProps = {
  icon: LucideIcon;
  title: string;
  /** The name of the object that the action changes. */
  subtitle?: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { icon, title, subtitle, message, confirmLabel, isDestructive, onClose, children } = props;
  const mutation = useMutation({ mutationFn: async () => props.onConfirm() });
  // A rejection is rendered from mutation.error.
  const confirm = useSingleFlight(() => mutation.mutateAsync().then(onClose, () => undefined));

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={isDestructive ? "error" : "primary"} />}
      onClose={onClose}
      footer={
        <>
          <InlineError message={mutation.isError ? getErrorMessage(mutation.error) : undefined} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            isLoading={mutation.isPending}
            onPress={confirm}
          />
        </>
      }
    >
      <Typography color="muted" className="py-2">
        {message}
      </Typography>
      {children}
    </Sheet>
  );
}
