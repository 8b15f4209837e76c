import { registerRootComponent } from "expo";

import { nativeAdapters } from "@/adapters";
import { AppRoot } from "@/app-root";

registerRootComponent(() => <AppRoot adapters={nativeAdapters} />);
