import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getSubjectExams } from '../../../services/exams/examSchedule';
import { describeSubjectExams } from '../../../services/subjects/describeSubjectExams';
import { memoize } from '../../../utils/memoize';
import { toWallClock } from '../../../utils/times';

/** Returns `getExamSummary(subjectId)`, whose results are reused when only the order changes. */
export function useExamSummaries() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const exams = useAppStore((state) => state.exams);

  return useMemo(() => {
    const context = { wallClock: toWallClock(now), t, formatter };
    return memoize((subjectId) => describeSubjectExams(getSubjectExams(exams, subjectId), context));
  }, [exams, now, t, formatter]);
}
