import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { findSessionConflicts } from '../../services/sessions/sessionEditing';
import { findById } from '../../utils/records';

/** Returns one message for each thing that `session` would conflict with if it were saved. */
export function useConflictMessages(session) {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeRange } = useFormatter();
  const input = usePlanInput();

  const conflicts = findSessionConflicts(session, input);
  const messages = [
    ...conflicts.exams.map(({ title, startTime }) =>
      t('sessionEditor.overlapsExam', { title, time: formatTime(startTime) }),
    ),
    ...conflicts.sessions.map(({ subjectId, startTime, minutes }) =>
      t('sessionEditor.overlapsSession', {
        name: findById(input.subjects, subjectId).name,
        timeRange: formatTimeRange(startTime, minutes),
      }),
    ),
  ];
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
