import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "bf.laafigab.app";

// Expo evaluates this file alone, so it cannot import tokens.ts. A test compares the values.
const COLORS = { brand: "#7c35e8", lightBackground: "#f7f8fc", darkBackground: "#060c17" };

const PERMISSION_TEXTS = {
  fr: {
    NSLocationWhenInUseUsageDescription:
      "Laafi GAB utilise votre position pour vous montrer les GAB en service près de vous.",
    NSCameraUsageDescription:
      "Laafi GAB utilise l’appareil photo pour photographier l’entrée d’un GAB.",
    NSPhotoLibraryUsageDescription: "Laafi GAB accède à la photo de GAB que vous choisissez.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Laafi GAB uses your position to show the working ATMs near you.",
    NSCameraUsageDescription: "Laafi GAB uses the camera to photograph an ATM’s entrance.",
    NSPhotoLibraryUsageDescription: "Laafi GAB reads the ATM photo that you choose.",
  },
};

const API_URL = process.env.API_URL;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? "1";

function checkReleaseEnvironment(): void {
  if (!API_URL?.startsWith("https://")) {
    throw new Error(
      `API_URL must be an https:// address in a release build; got "${API_URL ?? ""}".`,
    );
  }
  if (process.argv.includes("android") && !GOOGLE_MAPS_API_KEY) {
    throw new Error("GOOGLE_MAPS_API_KEY must be set in an Android release build.");
  }
}

// Gradle and Xcode bundle a release with `expo export:embed --platform <name> --dev false`.
if (process.argv.includes("export:embed") && process.env.NODE_ENV === "production") {
  checkReleaseEnvironment();
}

const config: ExpoConfig = {
  name: "Laafi GAB",
  slug: "laafi-gab",
  scheme: "laafi-gab",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: COLORS.brand,
  icon: "./assets/icon.png",
  locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: COLORS.brand,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera up to Android 9.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "fr", CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.fr.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.fr.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.fr.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 104,
        backgroundColor: COLORS.lightBackground,
        dark: { image: "./assets/splash-icon.png", backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: API_URL },
};

export default config;
