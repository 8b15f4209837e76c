import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

const APP_DIRECTORY = path.join(__dirname, "..");
const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, "src");

/** A class attribute, or any string of lower-case words, as in clsx() or a table of variants. */
const STRING_PATTERN = /(lassName=)?"([a-z-][a-z0-9 :./[\]%-]*)"/g;

/** Compiles the app's classes for the current platform, as metro.config.js does. */
export function compileNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
    { cwd: APP_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: "pipe" },
  );
  return cssToReactNativeRuntime(css.toString(), { inlineRem: 16 });
}

/** Returns the words of each class attribute, and of each other string that holds a known class. */
export function findUsedClasses(knownClasses: string[]): string[] {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".tsx") && !name.endsWith(".test.tsx"))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8"))
    .join("\n");
  return [...source.matchAll(STRING_PATTERN)].flatMap(([, attributeName, value = ""]) => {
    const words = value.split(" ");
    const isClassList = words.length > 1 && words.some((word) => knownClasses.includes(word));
    return attributeName || isClassList ? words : [];
  });
}
