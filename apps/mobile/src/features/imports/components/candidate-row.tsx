import type { ReviewStatus } from "@laafi/api-types";
import clsx from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";
import { CheckIndicator } from "@/shared/components/ui/check-indicator";
import { Icon } from "@/shared/components/ui/icon";
import type { Tone } from "@/shared/components/ui/tone";
import { Typography } from "@/shared/components/ui/typography";
import { playHaptic } from "@/shared/lib/haptics";

import { describeCandidate } from "../lib/candidate-text";
import { isSelectable, type ReviewRow } from "../lib/review-rows";
import type { Review } from "../lib/use-review";

const BADGE_TONES: Record<Exclude<ReviewStatus, "ready">, Tone> = {
  bank_required: "warning",
  invalid: "warning",
  duplicate: "muted",
  outside_city: "error",
};

type CandidateRowProps = {
  row: ReviewRow;
  isFromFile: boolean;
  onSelect: Review["selectRows"];
  onOpen: (row: ReviewRow) => void;
};

export const CandidateRow = memo(function CandidateRow(props: CandidateRowProps): ReactNode {
  const { row, isFromFile, onSelect, onOpen } = props;
  const { t } = useTranslation();
  const status = row.review_status;

  return (
    <View className="flex-row border-b border-divider">
      <Pressable
        role="checkbox"
        aria-label={row.name}
        aria-checked={row.isSelected}
        disabled={!isSelectable(row)}
        onPress={() => {
          playHaptic("selection");
          onSelect([row], !row.isSelected);
        }}
        className="w-12 justify-center active:opacity-60"
      >
        <View className={clsx("pl-1", isSelectable(row) ? "opacity-100" : "opacity-30")}>
          <CheckIndicator shape="checkbox" isChecked={row.isSelected} />
        </View>
      </Pressable>
      <Pressable
        role="button"
        onPress={() => onOpen(row)}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-3.5 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow basis-40">
            <Typography weight="semibold">{row.name}</Typography>
            <Typography variant="label" color="muted">
              {describeCandidate(row, isFromFile)}
            </Typography>
          </View>
          {status !== "ready" && (
            <Badge label={t(`imports.status.${status}`)} tone={BADGE_TONES[status]} />
          )}
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Pressable>
    </View>
  );
});
