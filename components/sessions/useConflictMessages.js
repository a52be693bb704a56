import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { describeRange } from '../../services/availability/availabilityText';
import { getExamName } from '../../services/exams/examText';
import { findSessionConflicts } from '../../services/sessions/findSessionConflicts';
import { findById } from '../../utils/records';
import { toWallClock } from '../../utils/times';

/** Returns one message for each thing that `session` would conflict with if it were saved. */
export function useConflictMessages(session) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatDuration, formatTime, formatTimeRange } = formatter;
  const input = usePlanInput();

  const conflicts = findSessionConflicts(session, input, toWallClock(input.now));
  const messages = [
    ...conflicts.exams.map((exam) =>
      t('sessionEditor.overlapsExam', {
        title: getExamName(exam, findById(input.subjects, exam.subjectId)),
        time: formatTime(exam.startTime),
      }),
    ),
    ...conflicts.sessions.map(({ subjectId, startTime, minutes }) =>
      t('sessionEditor.overlapsSession', {
        name: findById(input.subjects, subjectId).name,
        timeRange: formatTimeRange(startTime, minutes),
      }),
    ),
    ...conflicts.busyRanges.map((range) =>
      t('sessionEditor.overlapsBusyTime', { timeRange: describeRange(range, formatter) }),
    ),
  ];
  if (conflicts.isDayOff)
    messages.push(t('sessionEditor.dayOff', { date: formatDate(session.date) }));
  if (conflicts.isMovedToPast) messages.push(t('sessionEditor.past'));
  if (conflicts.exceededLimit) {
    const { dayMinutes, maxDailyMin } = conflicts.exceededLimit;
    messages.push(
      t('sessionEditor.exceedsLimit', {
        total: formatDuration(dayMinutes),
        max: formatDuration(maxDailyMin),
      }),
    );
  }
  return messages;
}
