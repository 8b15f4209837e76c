// Fails when an exported phone bundle contains a module from dev/ or from a test directory.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";
const ENTRY_POINT = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE = /^\/(dev|test|apps\/mobile\/test)\/|^\/apps\/.*\.test\.tsx?$/;

function readSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources);
}

for (const platform of ["android", "ios"]) {
  const sources = readSources(platform);
  // This also proves that source paths have the form that FORBIDDEN_SOURCE expects.
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_POINT}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
