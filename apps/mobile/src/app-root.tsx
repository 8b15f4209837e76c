import "../global.css";

import { ExpoRoot } from "expo-router";
import { useState, type ReactNode } from "react";

import { registerAdapters, type Adapters } from "@/shared/lib/adapters";

const routeContext = require.context("./app");

export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  // An initializer runs before the first child renders; an effect would run after it.
  useState(() => registerAdapters(adapters));
  return <ExpoRoot context={routeContext} />;
}
