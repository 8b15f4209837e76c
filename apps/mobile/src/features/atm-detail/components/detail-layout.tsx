import type { Atm } from "@laafi/api-types";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { refreshAtms } from "@/features/atms/services/refresh";
import { StaticMap } from "@/features/map/components/static-map";
import { ScreenFooter } from "@/shared/components/ui/screen-footer";
import { ScreenHeader } from "@/shared/components/ui/screen-header";
import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { HeaderActions } from "./header-actions";

/** From the status bar to the pin's tip, the map's centre. The scrolled panel stops just below. */
const PIN_OFFSET = 62;
/** From the status bar to the panel's top edge: the header and the scroll view's padding. */
const PANEL_OFFSET = 96;

type DetailLayoutProps = { atm: Atm; footer: ReactNode; children: ReactNode };

/** A panel that scrolls over a map of the ATM, between the header and the footer. */
export function DetailLayout({ atm, footer, children }: DetailLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const mapHeight = 2 * (insets.top + PIN_OFFSET);
  const coveredHeight = mapHeight - insets.top - PANEL_OFFSET;
  const refreshControl = useRefreshControl(refreshAtms);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="absolute inset-x-0 top-0" style={{ height: mapHeight }}>
        <StaticMap position={atm} state={atm.state} coveredHeight={coveredHeight} />
      </View>
      <ScreenHeader actions={<HeaderActions atm={atm} />} />
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow pt-8">
        <View className="grow rounded-t-xl bg-background px-5 pb-6 pt-5">{children}</View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
