import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";

import { previewAdapters } from "./adapters";

registerRootComponent(() => <AppRoot adapters={previewAdapters} />);
