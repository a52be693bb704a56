import { useFocusEffect } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { openImportFile } from '../../services/import/preview/importFile';
import { incomingFileStore, takeIncomingFile } from '../../store/incomingFileStore';
import { createId } from '../../utils/records';

function getInitialFile() {
  return incomingFileStore.getState().fileSource ? { isLoading: true } : null;
}

/**
 * Opens pasted text, and each file that is picked or handed over while the screen has the focus.
 *
 * - `file` is null, `{ isEditing }`, `{ isLoading, progress }`, or the result of `openImportFile`
 *   with an `id`. For pasted text it also has `pastedText`.
 * - After `retainFile()`, and while there is pasted text, a hand-over does not replace `file` until
 *   `openPendingFile()` is called. `openPendingFile` is null while there is none.
 */
export function useIncomingFile() {
  const { files, system } = useServices();
  const dismissToast = useAppStore((state) => state.dismissToast);
  const [file, setFile] = useState(getInitialFile);
  const [pendingSource, setPendingSource] = useState(null);
  const isRetainedRef = useRef(false);
  const abortControllerRef = useRef(null);

  /** Aborts the current read. Returns the AbortSignal for reading `nextFile`. */
  function replaceFile(nextFile) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    isRetainedRef.current = Boolean(nextFile?.pastedText);
    setFile(nextFile);
    return abortControllerRef.current.signal;
  }

  async function openFile(fileSource) {
    // An Undo would change the saved data with which the file is about to be compared.
    dismissToast();
    const { pastedText } = fileSource;
    const signal = replaceFile({ isLoading: true, pastedText });
    const onProgress = (progress) => setFile({ isLoading: true, pastedText, progress });
    const result = await openImportFile(fileSource, { files, system, onProgress, signal });
    if (!signal.aborted) setFile({ id: createId(), pastedText, ...result });
  }

  useFocusEffect(() => {
    function handleIncomingFile() {
      const fileSource = takeIncomingFile();
      if (!fileSource) return;
      if (fileSource.url && isRetainedRef.current) setPendingSource(fileSource);
      else openFile(fileSource);
    }
    handleIncomingFile();
    return incomingFileStore.subscribe(handleIncomingFile);
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function retainFile() {
    isRetainedRef.current = true;
  }

  function openPendingFile() {
    setPendingSource(null);
    openFile(pendingSource);
  }

  return {
    file,
    retainFile,
    closeFile: () => replaceFile(null),
    editText: () => replaceFile({ isEditing: true, pastedText: file?.pastedText ?? '' }),
    openText: (pastedText) => openFile({ pastedText }),
    openPendingFile: pendingSource && openPendingFile,
  };
}
