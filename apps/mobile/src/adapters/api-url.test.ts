import Constants from "expo-constants";

import { getApiUrl } from "./api-url";

const METRO_BUNDLE_URL = "http://192.0.2.7:8081/index.bundle?platform=android";

function setConfiguredUrl(apiUrl: string | undefined) {
  Object.assign(Constants, { expoConfig: { extra: { apiUrl } } });
}

test("uses API_URL from the build", () => {
  setConfiguredUrl("https://api.example.org/");

  expect(getApiUrl(METRO_BUNDLE_URL)).toBe("https://api.example.org");
});

test("uses Metro's host in development", () => {
  setConfiguredUrl(undefined);

  expect(getApiUrl(METRO_BUNDLE_URL)).toBe("http://192.0.2.7:8000");
});

test("names API_URL when a build with an embedded bundle has no address", () => {
  setConfiguredUrl(undefined);

  expect(() => getApiUrl("assets://index.android.bundle")).toThrow("API_URL");
});
