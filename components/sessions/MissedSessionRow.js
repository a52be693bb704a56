import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useSubject } from '../../hooks/useSubject';
import { describeSession, getSessionTitle } from '../../services/sessions/sessionText';
import { Checkbox } from '../ui/Checkbox';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';

/** A missed session with buttons that call `onMark([session], status)`. */
export function MissedSessionRow({ session, onMark }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const subject = useSubject(session.subjectId);
  if (!subject) return null;

  const name = describeSession(session, subject, formatter);

  return (
    <ListRow
      title={getSessionTitle({ ...session, subject })}
      subtitle={formatter.formatTimeRange(session.startTime, session.minutes)}
      leading={<SubjectAvatar subject={subject} />}
      controls={
        <>
          <Chip
            label={t('missed.skip')}
            accessibilityLabel={t('missed.skipSession', { session: name })}
            onPress={() => onMark([session], 'skipped')}
          />
          <Checkbox
            label={t('plan.doneCheckbox', { session: name })}
            isChecked={false}
            onChange={() => onMark([session], 'done')}
          />
        </>
      }
    />
  );
}
