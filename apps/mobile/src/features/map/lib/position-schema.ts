import { t } from "i18next";
import { z } from "zod/v3";

import { useParams } from "@/features/atms/lib/use-atm-data";
import { isInsideBounds, type Bounds, type Position } from "@/shared/lib/geo";

import { parseCoordinate, parsePosition, type PositionText } from "./position-text";

type PositionSchema = z.ZodType<Position, z.ZodTypeDef, PositionText>;

function getSyntaxError({ lat, lon }: PositionText): string {
  if (lat.trim() === "" && lon.trim() === "") return t("map.position.required");
  return parseCoordinate(lat, "lat") === null
    ? t("map.position.invalidLatitude")
    : t("map.position.invalidLongitude");
}

function getBoundsError({ lat, lon }: Position, bounds: Bounds): string {
  if (isInsideBounds({ lat: lon, lon: lat }, bounds)) return t("errors.api.coordinates_swapped");
  if (isInsideBounds({ lat, lon: -lon }, bounds)) return t("map.position.wrongLongitudeSign");
  return t("errors.api.outside_city");
}

/** Without `bounds`, only the server checks that the position is in the city. */
export function createPositionSchema(bounds: Bounds | undefined): PositionSchema {
  return z.object({ lat: z.string(), lon: z.string() }).transform((text, context) => {
    const position = parsePosition(text);
    if (!position) {
      context.addIssue({ code: "custom", message: getSyntaxError(text) });
      return z.NEVER;
    }
    if (bounds && !isInsideBounds(position, bounds)) {
      context.addIssue({ code: "custom", message: getBoundsError(position, bounds) });
    }
    return position;
  });
}

/** The schema of a PositionField's value. */
export function usePositionSchema(): PositionSchema {
  return createPositionSchema(useParams().data?.city_bounds);
}
