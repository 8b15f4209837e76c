import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8000;

/** Returns API_URL from the build, or the API on the computer that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === "string" && configuredUrl !== "") {
    return configuredUrl.replace(/\/$/, "");
  }
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) {
    throw new Error("API_URL was not set when this build was made.");
  }
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
