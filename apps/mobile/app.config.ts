import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Laafi GAB",
  slug: "laafi-gab",
  scheme: "laafi-gab",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  plugins: [["expo-router", { sitemap: false }]],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
