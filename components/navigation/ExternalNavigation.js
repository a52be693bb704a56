import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSheetStack } from '../../hooks/useSheetStack';
import { setIncomingFile } from '../../store/incomingFileStore';
import { navigateToTab } from './navigateToTab';

function openImport(url) {
  // The router would percent-decode a route parameter, which breaks a content URI.
  setIncomingFile({ url });
  router.navigate('/import');
}

/** Follows pressed reminders and handed-over files, once every sheet has closed. */
export function ExternalNavigation() {
  const { files, notifier } = useServices();
  const { closeSheets } = useSheetStack();

  useEffect(
    () => notifier.subscribeToPress((url) => closeSheets(() => navigateToTab(url))),
    [notifier, closeSheets],
  );

  useEffect(
    () => files.subscribeToHandOver((url) => closeSheets(() => openImport(url))),
    [files, closeSheets],
  );

  return null;
}
