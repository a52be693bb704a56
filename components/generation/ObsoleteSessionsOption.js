import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../utils/records';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CheckboxMark } from '../ui/SelectionMarks';

const MAX_NAMED_SESSIONS = 3;

/** Offers to remove locked `sessions` that follow their subject's last exam. */
export function ObsoleteSessionsOption({ sessions, isChecked, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormatter();
  const subjects = useAppStore((state) => state.subjects);

  const count = sessions.length;
  const sessionNames = sessions.slice(0, MAX_NAMED_SESSIONS).map(({ subjectId, date }) =>
    t('generation.obsolete.session', {
      name: findById(subjects, subjectId).name,
      date: formatDate(date),
    }),
  );
  if (count > MAX_NAMED_SESSIONS) {
    sessionNames.push(t('generation.obsolete.more', { otherCount: count - MAX_NAMED_SESSIONS }));
  }

  return (
    <CardList>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={t('generation.obsolete.title', { count })}
        subtitle={t('generation.obsolete.hint', { count, sessions: formatList(sessionNames) })}
        trailing={<CheckboxMark isChecked={isChecked} />}
        onPress={() => onChange(!isChecked)}
      />
    </CardList>
  );
}
