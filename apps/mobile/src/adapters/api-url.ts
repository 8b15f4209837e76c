import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns API_URL from the build, or the API on the computer whose Metro served `bundleUrl`.
 * `Constants.expoConfig.hostUri` would do in Expo Go, but is undefined in a debug build.
 */
export function getApiUrl(bundleUrl: string | null): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === "string" && configuredUrl !== "") {
    return configuredUrl.replace(/\/$/, "");
  }
  if (!bundleUrl?.startsWith("http")) {
    throw new Error("API_URL was not set when this build was made.");
  }
  return `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_API_PORT}`;
}
