import { useFocusEffect } from 'expo-router';
import { useRef, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { readImportFile } from '../../services/import/preview/importFile';
import { incomingFileStore, takeIncomingFile } from '../../store/incomingFileStore';
import { createId } from '../../utils/records';

function getInitialFile() {
  return incomingFileStore.getState().fileSource ? { isLoading: true } : null;
}

/**
 * Reads each file that is picked or handed over while the screen has the focus.
 *
 * - `file` is null, `{ isLoading }`, or the result of `readImportFile` with an `id`.
 * - After `retainFile()`, a further file does not replace it until `openPendingFile()` is called.
 *   `openPendingFile` is null while there is none.
 */
export function useIncomingFile() {
  const services = useServices();
  const dismissToast = useAppStore((state) => state.dismissToast);
  const [file, setFile] = useState(getInitialFile);
  const [pendingSource, setPendingSource] = useState(null);
  const isRetainedRef = useRef(false);

  async function openFile(fileSource) {
    const id = createId();
    isRetainedRef.current = false;
    setPendingSource(null);
    setFile({ id, isLoading: true });
    const result = await readImportFile(fileSource, services);
    setFile((current) => (current.id === id ? { id, ...result } : current));
  }

  useFocusEffect(() => {
    function handleIncomingFile() {
      const fileSource = takeIncomingFile();
      if (!fileSource) return;
      // An Undo would change the saved data with which the file is about to be compared.
      dismissToast();
      if (isRetainedRef.current) setPendingSource(fileSource);
      else openFile(fileSource);
    }
    handleIncomingFile();
    return incomingFileStore.subscribe(handleIncomingFile);
  });

  function retainFile() {
    isRetainedRef.current = true;
  }

  return { file, retainFile, openPendingFile: pendingSource && (() => openFile(pendingSource)) };
}
