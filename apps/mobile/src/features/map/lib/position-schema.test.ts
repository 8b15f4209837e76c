import "@/shared/lib/i18n";

import { changeLanguage } from "i18next";

import { createPositionSchema } from "./position-schema";

const schema = createPositionSchema({ minLat: 12.24, minLon: -1.67, maxLat: 12.5, maxLon: -1.39 });

beforeEach(() => changeLanguage("en"));

test.each([
  ["12.3714", "-1.5197"],
  ["12,3714", "-1,5197"],
  [" +12.3714 ", "− 1,5197"],
  ["12.3714°", "–1.5197°"],
  ["12.3714° N", "1.5197° W"],
  ["12,37140 n", "1,51970° O"],
])("reads latitude %j and longitude %j", (lat, lon) => {
  expect(schema.parse({ lat, lon })).toEqual({ lat: 12.3714, lon: -1.5197 });
});

test.each([
  ["", " ", "Pick a point on the map."],
  ["NaN", "-1.5197", "Latitude must be a number"],
  ["Infinity", "-1.5197", "Latitude must be a number"],
  ["1.23e1", "-1.5197", "Latitude must be a number"],
  ["12.37.14", "-1.5197", "Latitude must be a number"],
  ["12°22'17\"N", "-1.5197", "Latitude must be a number"],
  ["12.3714", "", "Longitude must be a number"],
  ["12.3714", "-1.5197 W", "Longitude must be a number"],
  ["-1.5197", "12.3714", "Latitude and longitude look swapped."],
  ["12.3714", "1.5197", "Check the longitude’s sign."],
  ["11,1771", "-4,2979", "outside supported city"],
])("refuses latitude %j and longitude %j with %j", (lat, lon, expectedMessage) => {
  const { error } = schema.safeParse({ lat, lon });

  expect(error?.issues).toMatchObject([{ message: expect.stringContaining(expectedMessage) }]);
});

test("leaves the city check to the server while the bounds are unknown", () => {
  const position = createPositionSchema(undefined).parse({ lat: "11.1771", lon: "-4.2979" });

  expect(position).toEqual({ lat: 11.1771, lon: -4.2979 });
});
