import { useAppStore } from '../../hooks/useAppStore';
import { Onboarding } from './Onboarding';

/**
 * The `layout` of the tab navigator, whose props it takes. The navigator stays mounted, so that
 * Subjects is already selected when the tabs first appear.
 */
export function OnboardingGate({ navigation, children }) {
  const isCompleted = useAppStore((state) => state.appSettings.onboardingCompleted);
  const updateAppSettings = useAppStore((state) => state.updateAppSettings);

  function completeOnboarding() {
    navigation.navigate('subjects');
    updateAppSettings({ onboardingCompleted: true });
  }

  return isCompleted ? children : <Onboarding onComplete={completeOnboarding} />;
}
