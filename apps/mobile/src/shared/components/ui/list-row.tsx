import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { Typography } from "./typography";

export const ROW_CLASSES = "min-h-14 flex-row items-center gap-3.5 border-b border-divider py-3";

export function RowText(props: {
  title: string;
  subtitle?: string;
  color?: "foreground" | "error";
}): ReactNode {
  return (
    <View className="flex-1">
      <Typography weight={props.subtitle ? "semibold" : "regular"} color={props.color}>
        {props.title}
      </Typography>
      {props.subtitle ? (
        <Typography variant="label" color="muted">
          {props.subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A short muted value before the chevron, such as a count. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDestructive ? "error" : "foreground";
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <RowText title={title} subtitle={subtitle} color={color} />
      {value ? (
        <Typography variant="chip" weight="regular" color="muted" isTabular>
          {value}
        </Typography>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, "active:opacity-60")}
    >
      {content}
      {!isDestructive && <Icon icon={ChevronRight} color="muted" />}
    </Pressable>
  );
}
