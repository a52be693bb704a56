import { useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { ConfidenceLabel } from '../topics/ConfidenceMeter';
import { LatestNote } from '../topics/LatestNote';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

// A session close to an exam can hold a whole syllabus.
const PAGE_SIZE = 6;

/** What to study in the timed session: its `topics` with their confidence, and any notes. */
export function TimerTopics({ topics, latestNote, sessionNote }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {topics.length > 0 && (
        <CardList>
          {topics.slice(0, visibleCount).map(({ id, title, confidence }) => (
            <ListRow key={id} title={title} status={<ConfidenceLabel confidence={confidence} />} />
          ))}
          {visibleCount < topics.length && (
            <ListRow
              title={t('topics.showMore')}
              titleColor="accent"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </CardList>
      )}
      {Boolean(sessionNote) && <Notice icon={icons.stickyNote} message={sessionNote} />}
      <LatestNote note={latestNote} />
    </>
  );
}
