const path = require("node:path");

// Without it, Expo replaces Node's fetch with expo/fetch, whose native module is a stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Testing Library would otherwise fast-forward timers while a real HTTP request is in progress.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = "1";
process.env.TZ = "Africa/Ouagadougou";

const ICON_DIRECTORY = path.join(path.dirname(require.resolve("lucide-react-native")), "icons");

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    moduleNameMapper: { "^lucide-react-native/icons/(.+)$": `${ICON_DIRECTORY}/$1.js` },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    // The fake clock follows real time, and a test can also move it forward.
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: 5,
      doNotFake: ["hrtime", "nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
    },
  };
}

module.exports = {
  projects: ["android", "ios"].map(createProject),
  // The first test of a file loads every route, and compiles them when the cache is empty.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1.5GB",
};
