import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./icon";
import { Typography } from "./typography";

/** Shows and announces `message`; renders nothing without one. */
export function InlineError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} color="error" size={16} />
      <Typography variant="label" color="error" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
