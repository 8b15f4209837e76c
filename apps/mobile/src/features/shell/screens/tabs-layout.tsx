import { Tabs } from "expo-router/js-tabs";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabBar } from "@/shared/components/ui/tab-bar";

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="index"
        options={{
          title: t("shell.mapTab"),
          tabBarIcon: ({ color, size }) => <MapIcon color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="nearby"
        options={{
          title: t("nearby.title"),
          tabBarIcon: ({ color, size }) => <List color={color} size={size} />,
        }}
      />
    </Tabs>
  );
}
