import { getDistanceMeters } from "@/shared/lib/geo";

import type { ReviewRow } from "./review-rows";

/** An upper bound of the distance within which the server finds duplicates. */
const NEIGHBOR_RADIUS_METERS = 35;

function areNeighbors({ lat, lon }: ReviewRow, other: ReviewRow): boolean {
  if (lat === null || lon === null || other.lat === null || other.lon === null) return false;
  const distance = getDistanceMeters({ lat, lon }, { lat: other.lat, lon: other.lon });
  return distance <= NEIGHBOR_RADIUS_METERS;
}

/**
 * Returns `editedRow` and the rows whose review its edit can change, in list order: those linked
 * to its old or new position by a chain of neighbours. The full list can weigh 1 MB.
 */
export function findAffectedRows(rows: ReviewRow[], editedRow: ReviewRow): ReviewRow[] {
  const unaffectedRows = new Set(rows.filter(({ index }) => index !== editedRow.index));
  const queue = [editedRow, ...rows.filter(({ index }) => index === editedRow.index)];
  for (const affectedRow of queue) {
    for (const row of unaffectedRows) {
      if (areNeighbors(affectedRow, row)) {
        unaffectedRows.delete(row);
        queue.push(row);
      }
    }
  }
  return rows
    .filter((row) => !unaffectedRows.has(row))
    .map((row) => (row.index === editedRow.index ? editedRow : row));
}
