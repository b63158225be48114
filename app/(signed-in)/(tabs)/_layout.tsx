import { Tabs } from "expo-router/js-tabs";

import { FloatingTabBar } from "@/components/tabs/FloatingTabBar";

export default function MainTabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="reports" />
      <Tabs.Screen name="settings" />
      <Tabs.Screen name="review" />
    </Tabs>
  );
}
