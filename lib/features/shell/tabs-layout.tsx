import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { AboveTabBarContext, useTabBarShown } from "@/lib/components/tab-bar-visibility";
import { guardTabScreen } from "./screen-guards";
import { TabBar, TABS } from "./tab-bar";

export function TabsLayout(): ReactElement {
  const shown = useTabBarShown();
  return (
    <AboveTabBarContext value={shown}>
      <Tabs
        tabBar={(props) => shown && <TabBar {...props} />}
        screenLayout={guardTabScreen}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </AboveTabBarContext>
  );
}
