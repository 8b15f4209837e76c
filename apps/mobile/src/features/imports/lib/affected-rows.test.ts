import { createCandidate } from "@test/imports";

import { findAffectedRows } from "./affected-rows";

const METERS_PER_DEGREE = 111_195;

function createRow(offsetMeters: number, index: number) {
  const lat = 12.36 + offsetMeters / METERS_PER_DEGREE;
  return { ...createCandidate({ lat }), index, isSelected: false };
}

test("a move affects the chains of neighbours of the old and new positions", () => {
  const rows = [0, 25, 50, 500, 1020].map(createRow);
  const movedRow = createRow(1000, 0);

  expect(findAffectedRows(rows, movedRow)).toEqual([movedRow, rows[1], rows[2], rows[4]]);
});
