import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { upsertRecord } from '../../utils/records';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { FormSheet } from '../ui/form/FormSheet';
import { NoteField } from './NoteField';
import { TopicReviewFields } from './TopicReviewFields';

// A session close to an exam can hold a whole syllabus, and a sheet's content is not virtualised.
const PAGE_SIZE = 8;

function SessionReviewSheetContent({ sheet }) {
  const { sessions, subject, topics: initialTopics, savedMinutes } = sheet.payload;
  const sessionIds = sessions.map(({ id }) => id);
  const lastSession = sessions.at(-1);
  const initialNote = lastSession.note ?? '';
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatRelativeDate } = useFormatter();
  const saveSessionReview = useAppStore((state) => state.saveSessionReview);
  const [topics, setTopics] = useState(initialTopics);
  const [note, setNote] = useState(initialNote);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasChanges = topics !== initialTopics || note !== initialNote;
  const subtitle = savedMinutes
    ? t('topics.review.saved', { duration: formatDuration(savedMinutes), name: subject.name })
    : formatDetails([subject.name, formatRelativeDate(lastSession.date)]);

  function saveAndClose() {
    if (hasChanges) saveSessionReview(sessionIds, { topics, note });
    sheet.close();
  }

  return (
    <FormSheet
      sheet={sheet}
      hasChanges={hasChanges}
      hasTrailingInput
      title={t('topics.review.title')}
      subtitle={subtitle}
      footer={<Button label={t('common.done')} onPress={saveAndClose} />}
    >
      {topics.slice(0, visibleCount).map((topic) => (
        <TopicReviewFields
          key={topic.id}
          topic={topic}
          onChange={(changes) => setTopics(upsertRecord(topics, { ...topic, ...changes }))}
        />
      ))}
      {visibleCount < topics.length && (
        <Button
          variant="secondary"
          label={t('topics.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <NoteField value={note} onChange={setNote} />
    </FormSheet>
  );
}

/** "How did it go?". Open `sheet` with the store's `sessionReviewRequest`. */
export const SessionReviewSheet = createSheetComponent(SessionReviewSheetContent);
