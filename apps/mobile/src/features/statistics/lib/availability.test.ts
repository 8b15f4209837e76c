import { changeLanguage } from "i18next";

import "@/shared/lib/i18n";

import { formatAvailability, getAxisMinimum } from "./availability";

test.each([
  [1, "100\u00a0%"],
  [0.99999, "99,9\u00a0%"],
  [0.9642, "96,4\u00a0%"],
  [0, "0\u00a0%"],
])("formats an availability of %d as %s", async (availability, expected) => {
  await changeLanguage("fr");

  expect(formatAvailability(availability)).toBe(expected);
});

test.each([
  [1, 0.98],
  [0.93, 0.9],
  [0.9, 0.9],
  [0.1, 0],
])("a lowest availability of %d starts the axis at %d", (availability, expected) => {
  expect(getAxisMinimum([{ date: "2027-01-15", availability, index: 0 }])).toBe(expected);
});
