import type { Params } from "@laafi/api-types";
import { t } from "i18next";
import { z } from "zod/v3";

import { parseCoordinate, toPositionText } from "@/features/map/lib/position-text";
import { formatNumber } from "@/shared/lib/format";
import type { Bounds, Position } from "@/shared/lib/geo";

const MAX_THRESHOLD = 100;
const MAX_HOURS = 168;
const MAX_COOLDOWN_MINUTES = 1440;
const MAX_DEGREES = { lat: 90, lon: 180 };

export type RuleValues = Omit<Params, "updated_at" | "server_time">;
export type ParamsFormValues = Record<Exclude<keyof RuleValues, "city_bounds">, string> & {
  city_bounds: Record<keyof Bounds, string>;
};

type NumberSchema = z.ZodType<number, z.ZodTypeDef, string>;

function createNumberSchema(
  parseNumber: (text: string) => number | null,
  { min, max, message }: { min: number; max: number; message: string },
): NumberSchema {
  return z
    .string()
    .transform(parseNumber)
    .pipe(z.number({ message }).min(min, message).max(max, message));
}

function createIntegerSchema(min: number, max: number): NumberSchema {
  const message = t("admin.params.errors.integer", { min, max: formatNumber(max) });
  const parseInteger = (text: string) => (/^\d+$/.test(text.trim()) ? Number(text) : null);
  return createNumberSchema(parseInteger, { min, max, message });
}

function createDegreesSchema(axis: keyof Position): NumberSchema {
  const max = MAX_DEGREES[axis];
  const message = t("admin.params.errors.degrees", { max });
  return createNumberSchema((text) => parseCoordinate(text, axis), { min: -max, max, message });
}

export function createParamsSchema(): z.ZodType<RuleValues, z.ZodTypeDef, ParamsFormValues> {
  const boundsSchema = z
    .object({
      minLat: createDegreesSchema("lat"),
      maxLat: createDegreesSchema("lat"),
      minLon: createDegreesSchema("lon"),
      maxLon: createDegreesSchema("lon"),
    })
    .refine(({ minLat, maxLat }) => minLat < maxLat, {
      path: ["maxLat"],
      message: t("admin.params.errors.latitudeOrder"),
    })
    .refine(({ minLon, maxLon }) => minLon < maxLon, {
      path: ["maxLon"],
      message: t("admin.params.errors.longitudeOrder"),
    });

  return z
    .object({
      warn_threshold: createIntegerSchema(1, MAX_THRESHOLD - 1),
      fault_threshold: createIntegerSchema(2, MAX_THRESHOLD),
      decay_hours: createIntegerSchema(1, MAX_HOURS),
      expiry_hours: createIntegerSchema(1, MAX_HOURS),
      cooldown_minutes: createIntegerSchema(0, MAX_COOLDOWN_MINUTES),
      city_bounds: boundsSchema,
    })
    .refine((rules) => rules.warn_threshold < rules.fault_threshold, {
      path: ["fault_threshold"],
      message: t("admin.params.errors.thresholdOrder"),
    });
}

export function toParamsFormValues(rules: RuleValues): ParamsFormValues {
  const { minLat, minLon, maxLat, maxLon } = rules.city_bounds;
  const min = toPositionText({ lat: minLat, lon: minLon });
  const max = toPositionText({ lat: maxLat, lon: maxLon });
  return {
    warn_threshold: String(rules.warn_threshold),
    fault_threshold: String(rules.fault_threshold),
    decay_hours: String(rules.decay_hours),
    expiry_hours: String(rules.expiry_hours),
    cooldown_minutes: String(rules.cooldown_minutes),
    city_bounds: { minLat: min.lat, minLon: min.lon, maxLat: max.lat, maxLon: max.lon },
  };
}
