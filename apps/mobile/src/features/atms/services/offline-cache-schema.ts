import type { AtmDetail, Params } from "@laafi/api-types";
import { z } from "zod/v3";

import { ATM_DETAIL_KEY } from "./atm-detail";
import { ATM_LIST_KEY, type CachedAtmList } from "./atm-list";
import { PARAMS_KEY } from "./params";
import { FAULT_REASONS } from "../lib/fault-reasons";

const stateSchema = z.enum(["OK", "WARNING", "ERROR"]);
const kindSchema = z.enum(["fault", "working"]);
const reasonSchema = z.enum(FAULT_REASONS);

const atmSchema = z.object({
  id: z.string(),
  bank_id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  note: z.string().nullable(),
  state: stateSchema,
  score: z.number(),
  last_report_at: z.string().nullable(),
  last_report_kind: kindSchema.nullable(),
  last_reset_at: z.string().nullable(),
});

const atmListSchema: z.ZodType<CachedAtmList> = z.object({
  computed_at: z.string(),
  etag: z.string().nullable(),
  banks: z.array(z.object({ id: z.string(), name: z.string(), short_name: z.string() })),
  atms: z.array(atmSchema),
});

const commentSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  comment: z.string(),
  fault_reason: reasonSchema.nullable(),
  created_at: z.string(),
  is_mine: z.boolean(),
});

const atmDetailSchema: z.ZodType<AtmDetail> = atmSchema.extend({
  computed_at: z.string(),
  photo_url: z.string().nullable(),
  comments: z.array(commentSchema),
  fault_reasons: z.array(
    z.object({ reason: reasonSchema, count: z.number(), last_reported_at: z.string() }),
  ),
  timeline: z.array(z.object({ state: stateSchema, started_at: z.string() })),
});

const paramsSchema: z.ZodType<Params> = z.object({
  warn_threshold: z.number(),
  fault_threshold: z.number(),
  decay_hours: z.number(),
  expiry_hours: z.number(),
  cooldown_minutes: z.number(),
  city_bounds: z.object({
    minLat: z.number(),
    minLon: z.number(),
    maxLat: z.number(),
    maxLon: z.number(),
  }),
  updated_at: z.string(),
  server_time: z.string(),
});

/** By first segment of the query key. No other query, so no staff data, is written to disk. */
export const OFFLINE_SCHEMAS = new Map<unknown, z.ZodType>([
  [ATM_LIST_KEY[0], atmListSchema],
  [ATM_DETAIL_KEY[0], atmDetailSchema],
  [PARAMS_KEY[0], paramsSchema],
]);
