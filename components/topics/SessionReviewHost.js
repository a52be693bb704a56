import { useEffect } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { SessionReviewSheet } from './SessionReviewSheet';

/** Shows "How did it go?" over any screen when `openSessionReview` is called. Mount it once. */
export function SessionReviewHost() {
  const sheet = useSheet();
  const request = useAppStore((state) => state.sessionReviewRequest);
  const clearRequest = useAppStore((state) => state.clearSessionReviewRequest);

  useEffect(() => {
    if (!request) return;
    clearRequest();
    sheet.open(request);
  }, [request, clearRequest, sheet]);

  return <SessionReviewSheet sheet={sheet} />;
}
