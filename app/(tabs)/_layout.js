import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="subjects" />
      <Tabs.Screen name="timer" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
