import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { tryReadTimetable } from '../../services/import/preview/importFile';

/**
 * Reads `content` whenever the identity of `answers` changes. `result` is that of the latest
 * finished `tryReadTimetable`, or null; it belongs to earlier answers while `isPending` is true.
 */
export function useTimetable(content, answers) {
  const { system } = useServices();
  const [reading, setReading] = useState({ answers: null, result: null, progress: null });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const onProgress = (progress) => setReading((current) => ({ ...current, progress }));
    const options = { ...answers, now: new Date(), system, onProgress, signal };
    tryReadTimetable(content, options).then((result) => {
      if (!signal.aborted) setReading({ answers, result, progress: null });
    });
    return () => abortController.abort();
  }, [content, answers, system]);

  return {
    result: reading.result,
    progress: reading.progress,
    isPending: reading.answers !== answers,
  };
}
