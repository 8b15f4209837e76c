import Constants from "expo-constants";

import { getApiUrl } from "./api-url";

function setExpoConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

test("uses API_URL from the build", () => {
  setExpoConfig({ extra: { apiUrl: "https://api.example.org/" }, hostUri: "192.0.2.7:8081" });

  expect(getApiUrl()).toBe("https://api.example.org");
});

test("uses Metro's host in development", () => {
  setExpoConfig({ hostUri: "192.0.2.7:8081" });

  expect(getApiUrl()).toBe("http://192.0.2.7:8000");
});

test("names API_URL when a build has no address", () => {
  setExpoConfig({});

  expect(getApiUrl).toThrow("API_URL");
});
