import type { ReviewStatus } from "@laafi/api-types";

import { createCandidate } from "@test/imports";

import { createReviewRows, mergeReviewedRows } from "./review-rows";

test("lists the excluded rows last", () => {
  const rows = createReviewRows([
    createCandidate({ review_status: "duplicate" }),
    createCandidate(),
  ]);

  expect(rows.map((row) => row.review_status)).toEqual(["ready", "duplicate"]);
});

test.each<[ReviewStatus, boolean, ReviewStatus, boolean]>([
  ["ready", false, "ready", false],
  ["ready", true, "duplicate", false],
  ["bank_required", false, "ready", true],
])(
  "a %s row with isSelected=%s that becomes %s has isSelected=%s",
  (previousStatus, isSelected, status, expected) => {
    const row = { ...createCandidate({ review_status: previousStatus }), index: 0, isSelected };

    const [mergedRow] = mergeReviewedRows([row], [{ ...row, review_status: status }]);

    expect(mergedRow?.isSelected).toBe(expected);
  },
);
