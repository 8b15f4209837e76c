import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";

export const REPORT_ACTIONS = [
  { kind: "fault", variant: "destructive", icon: X },
  { kind: "working", variant: "positive", icon: Check },
] as const;
