import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/navigation/TabBar';
import { OnboardingGate } from '../../components/onboarding/OnboardingGate';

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
