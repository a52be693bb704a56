import { AppStack } from '../components/navigation/AppStack';
import { ExternalNavigation } from '../components/navigation/ExternalNavigation';
import { TimeZoneReloader } from '../components/navigation/TimeZoneReloader';
import { RecoveryScreen } from '../components/recovery/RecoveryScreen';
import { OpenedDateRecorder } from '../components/topics/OpenedDateRecorder';
import { SessionReviewHost } from '../components/topics/SessionReviewHost';
import { useAppStore } from '../hooks/useAppStore';
import { useToastLifecycle } from '../hooks/useToastLifecycle';

export { CrashScreen as ErrorBoundary } from '../components/recovery/CrashScreen';

// Keeps the tabs beneath a screen opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const loadStatus = useAppStore((state) => state.loadStatus);
  useToastLifecycle();

  if (loadStatus !== 'ready') return <RecoveryScreen loadStatus={loadStatus} />;

  return (
    <>
      <AppStack />
      <SessionReviewHost />
      <OpenedDateRecorder />
      <ExternalNavigation />
      <TimeZoneReloader />
    </>
  );
}
