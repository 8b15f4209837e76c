import "./i18n";

import { changeLanguage } from "i18next";

import { NOW } from "@test/build-atm";

import { formatCalendarTime, formatCountdown, formatDistance, formatDuration } from "./format";
import { MINUTE_MS } from "./time";

beforeEach(() => changeLanguage("fr"));

test.each([
  [184, "180\u00a0m"],
  [996, "1\u00a0km"],
  [1240, "1,2\u00a0km"],
  [12_400, "12\u00a0km"],
])("formats %i metres as %s", (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test("reuses one number formatter for distinct distances", () => {
  formatDistance(1100);
  const createFormatter = jest.spyOn(Intl, "NumberFormat");

  formatDistance(2345);

  expect(createFormatter).not.toHaveBeenCalled();
});

test.each([
  [35, "35\u00a0min"],
  [60, "1\u00a0h"],
  [125, "2\u00a0h\u00a005"],
  [72 * 60, "3\u00a0j"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [5, "0:05"],
  [192, "3:12"],
  [3792, "1:03:12"],
])("formats a countdown of %i seconds as %s", (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test.each([
  ["2027-01-08T08:52:00Z", "à 08:52"],
  ["2027-01-07T16:20:00Z", "hier à 16:20"],
  ["2027-01-05T16:20:00Z", "le 5 janv. à 16:20"],
])("formats %s as %s", (timestamp, expected) => {
  expect(formatCalendarTime(Date.parse(timestamp), NOW)).toBe(expected);
});
