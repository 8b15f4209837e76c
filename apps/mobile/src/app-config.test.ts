import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { PALETTES } from "@/shared/lib/theme/tokens";

import config from "../app.config";

type Permission = { $: { "android:name": string; "tools:node"?: string } };

// Expo deletes the --bundle-output path before it reads the configuration.
const outputDirectory = mkdtempSync(path.join(tmpdir(), "laafi-bundle-"));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runExpo(commandArguments: string[], environment: Record<string, string>): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: path.join(__dirname, ".."),
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      ...environment,
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

describe("the generated native configuration", () => {
  const output = runExpo(["config", "--type", "introspect", "--json"], {
    GOOGLE_MAPS_API_KEY: "test-key",
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  test("declares only the Android permissions in use", () => {
    const permissions: Permission[] = manifest["uses-permission"];
    const names = permissions
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("declares only the iOS permissions in use", () => {
    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(["fr", "en"])("explains each iOS permission in %s", (language) => {
    const expectedTexts = Object.fromEntries(usageKeys.map((key) => [key, expect.any(String)]));

    expect(config.locales?.[language]).toEqual({ ios: expectedTexts });
  });

  test("holds the Google Maps key from the environment", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
    });
  });
});

test.each([
  ["API_URL", { API_URL: "", GOOGLE_MAPS_API_KEY: "test-key" }],
  ["API_URL", { API_URL: "http://api.example.org", GOOGLE_MAPS_API_KEY: "test-key" }],
  ["GOOGLE_MAPS_API_KEY", { API_URL: "https://api.example.org", GOOGLE_MAPS_API_KEY: "" }],
])("a release bundle fails and names %s, given %j", (variableName, environment) => {
  const commandArguments = [
    "export:embed",
    "--platform",
    "android",
    "--dev",
    "false",
    "--bundle-output",
    path.join(outputDirectory, "index.bundle"),
  ];

  expect(() => runExpo(commandArguments, { NODE_ENV: "", ...environment })).toThrow(
    `${variableName} must be`,
  );
});

test("the icon and the splash screen use the theme's colours", () => {
  expect(config).toMatchObject({
    android: { adaptiveIcon: { backgroundColor: PALETTES.light.brand } },
    plugins: expect.arrayContaining([
      [
        "expo-splash-screen",
        expect.objectContaining({
          backgroundColor: PALETTES.light.background,
          dark: expect.objectContaining({ backgroundColor: PALETTES.dark.background }),
        }),
      ],
    ]),
  });
});
