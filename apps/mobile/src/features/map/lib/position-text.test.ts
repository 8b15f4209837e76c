import "@/shared/lib/i18n";

import { changeLanguage } from "i18next";

import { splitCoordinatePair, toPositionText } from "./position-text";

test.each([
  ["12.3714, -1.5197", "12.3714", "-1.5197"],
  ["12.3714,-1.5197", "12.3714", "-1.5197"],
  ["12,3714, -1,5197", "12,3714", "-1,5197"],
  ["12,3714;-1,5197", "12,3714", "-1,5197"],
  [" (12.3714\t-1.5197)\n", "12.3714", "-1.5197"],
  ["12,3714° N, 1,5197° O", "12,3714° N", "1,5197° O"],
])("splits the pair %j", (text, lat, lon) => {
  expect(splitCoordinatePair(text)).toEqual({ lat, lon });
});

test.each(["12,3714", "12, 3714", "-1,5197", "12.3714,"])("does not split %j", (text) => {
  expect(splitCoordinatePair(text)).toBeNull();
});

test.each([
  ["fr", { lat: "12,371412", lon: "-1,5197" }],
  ["en", { lat: "12.371412", lon: "-1.5197" }],
])("writes at most six decimals with the separator of %s", async (language, expectedText) => {
  await changeLanguage(language);

  expect(toPositionText({ lat: 12.37141234, lon: -1.5197 })).toEqual(expectedText);
});
