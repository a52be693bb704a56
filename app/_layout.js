import { useEffect } from 'react';

import { AppStack } from '../components/navigation/AppStack';
import { navigateToTab } from '../components/navigation/navigateToTab';
import { RecoveryScreen } from '../components/recovery/RecoveryScreen';
import { SessionReviewHost } from '../components/topics/SessionReviewHost';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { useToastLifecycle } from '../hooks/useToastLifecycle';

export { CrashScreen as ErrorBoundary } from '../components/recovery/CrashScreen';

// Keeps the tabs beneath a screen opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { notifier } = useServices();
  const loadStatus = useAppStore((state) => state.loadStatus);
  const isDataReady = loadStatus === 'ready';
  useToastLifecycle();

  useEffect(() => {
    if (!isDataReady) return undefined;
    return notifier.subscribeToPress(navigateToTab);
  }, [isDataReady, notifier]);

  if (!isDataReady) return <RecoveryScreen loadStatus={loadStatus} />;

  return (
    <>
      <AppStack />
      <SessionReviewHost />
    </>
  );
}
