import { useSegments } from 'expo-router';
import { useContext, useEffect, useSyncExternalStore } from 'react';

import { AppStoreContext, useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useHasOpenSheet } from '../../hooks/useSheetStack';

// Lets a hand-over that arrives with the foreground event, or the next sheet, open first.
const IDLE_DELAY_MS = 500;

/**
 * Hermes caches the time zone, so a change of zone reloads the JavaScript. The reload waits until
 * it can lose nothing: the tabs are showing, no sheet is open and every change is saved.
 */
export function TimeZoneReloader() {
  const { system } = useServices();
  const store = useContext(AppStoreContext);
  const isZoneStale = useSyncExternalStore(system.subscribeToForeground, system.hasTimeZoneChanged);
  const hasSaveFailed = useAppStore((state) => state.hasSaveFailed);
  const hasOpenSheet = useHasOpenSheet();
  const isOnTabs = useSegments()[0] === '(tabs)';
  const shouldReload = isZoneStale && isOnTabs && !hasOpenSheet && !hasSaveFailed;

  useEffect(() => {
    if (!shouldReload) return undefined;
    let isCancelled = false;

    async function saveAndReload() {
      await store.getState().saveData();
      if (!isCancelled && !store.getState().hasSaveFailed) await system.reloadApp();
    }

    const timeoutId = setTimeout(() => saveAndReload().catch(system.logError), IDLE_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [shouldReload, store, system]);

  return null;
}
