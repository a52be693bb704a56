import { useTranslation } from 'react-i18next';

import { Checkbox } from '../ui/Checkbox';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { TITLE_LINE_LIMIT, useSessionDetails } from './useSessionDetails';

/** A missed session with buttons that call `onMark([session], status)`. */
export function MissedSessionRow({ session, onMark }) {
  const { t } = useTranslation();
  const details = useSessionDetails(session);
  if (!details) return null;

  const { subject, name, title, subtitle } = details;

  return (
    <ListRow
      title={title}
      titleLineLimit={TITLE_LINE_LIMIT}
      subtitle={subtitle}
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
