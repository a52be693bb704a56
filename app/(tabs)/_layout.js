import { Tabs } from 'expo-router/js-tabs';

import { OnboardingGate } from '../../components/onboarding/OnboardingGate';
import { TabBar } from '../../components/tabs/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      layout={(layoutProps) => <OnboardingGate {...layoutProps} />}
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
