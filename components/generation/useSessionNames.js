import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { findById } from '../../utils/records';

const MAX_NAMED_SESSIONS = 3;

/** Returns `sessions` as a list in words, such as "Maths on Sat 1 May at 17:00 and 2 more". */
export function useSessionNames(sessions) {
  const { t } = useTranslation();
  const { formatDate, formatList, formatTime } = useFormatter();
  const subjects = useAppStore((state) => state.subjects);

  const names = sessions.slice(0, MAX_NAMED_SESSIONS).map(({ subjectId, date, startTime }) =>
    t('generation.locked.session', {
      name: findById(subjects, subjectId).name,
      date: formatDate(date),
      time: formatTime(startTime),
    }),
  );
  const count = sessions.length - MAX_NAMED_SESSIONS;
  return formatList(count > 0 ? [...names, t('generation.locked.more', { count })] : names);
}
