import { t } from "i18next";

import { formatDistance, formatDuration } from "@/shared/lib/format";
import { getDistanceMeters, isInsideBounds, type Bounds, type Position } from "@/shared/lib/geo";
import { MINUTE_MS } from "@/shared/lib/time";

import type { RuleValues } from "./params-schema";

export type RuleSection = "thresholds" | "durations" | "cooldown" | "bounds";

type RuleEffect = {
  /** The fields that the sentence depends on. */
  fieldNames: (keyof RuleValues)[];
  describeRules: (rules: RuleValues, activeAtms: readonly Position[]) => string;
};

/** The hours that a score of exactly `fault_threshold` takes to fall under `warn_threshold`. */
function computeRecoveryHours(rules: RuleValues): number {
  const decayStepCount = rules.fault_threshold - rules.warn_threshold + 1;
  return Math.min(decayStepCount * rules.decay_hours, rules.expiry_hours);
}

function describeBounds(bounds: Bounds, atms: readonly Position[]): string {
  const excludedCount = atms.filter((atm) => !isInsideBounds(atm, bounds)).length;
  if (excludedCount > 0) return t("admin.params.effects.exclusion", { count: excludedCount });
  const southWest = { lat: bounds.minLat, lon: bounds.minLon };
  return t("admin.params.effects.bounds", {
    width: formatDistance(getDistanceMeters(southWest, { ...southWest, lon: bounds.maxLon })),
    height: formatDistance(getDistanceMeters(southWest, { ...southWest, lat: bounds.maxLat })),
  });
}

export const RULE_EFFECTS: Record<RuleSection, RuleEffect> = {
  thresholds: {
    fieldNames: ["warn_threshold", "fault_threshold"],
    describeRules: (rules) =>
      t("admin.params.effects.thresholds", {
        count: rules.warn_threshold,
        faultThreshold: rules.fault_threshold,
      }),
  },
  durations: {
    fieldNames: ["warn_threshold", "fault_threshold", "decay_hours", "expiry_hours"],
    describeRules: (rules) =>
      t("admin.params.effects.durations", { hours: computeRecoveryHours(rules) }),
  },
  cooldown: {
    fieldNames: ["cooldown_minutes"],
    describeRules: ({ cooldown_minutes: minutes }) =>
      minutes === 0
        ? t("admin.params.effects.noCooldown")
        : t("admin.params.effects.cooldown", { duration: formatDuration(minutes * MINUTE_MS) }),
  },
  bounds: {
    fieldNames: ["city_bounds"],
    describeRules: (rules, activeAtms) => describeBounds(rules.city_bounds, activeAtms),
  },
};
