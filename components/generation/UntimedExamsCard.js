import { useState } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { UNTIMED_EXAM_END_TIME } from '../../services/planner/planDays';
import * as icons from '../../theme/icons';
import { findById, sortByStart } from '../../utils/records';
import { CardList } from '../ui/Card';
import { DisclosureRow } from '../ui/DisclosureRow';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

// Later ones appear as these are given a time.
const MAX_LISTED_EXAMS = 10;

/** Counts the exams of `input` that have no start time, and lists them for `onEditExam(exam)`. */
export function UntimedExamsCard({ input, onEditExam }) {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatTime } = useFormatter();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const exams = sortByStart(input.exams.filter((exam) => !exam.startTime && exam.date >= today));
  const count = exams.length;

  if (count === 0) return null;

  return (
    <CardList>
      <DisclosureRow
        isExpanded={isExpanded}
        leading={<Icon icon={icons.clock} size={24} color="textSecondary" />}
        title={t('generation.untimed.title', { count })}
        subtitle={t('generation.untimed.hint', { count, time: formatTime(UNTIMED_EXAM_END_TIME) })}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        exams
          .slice(0, MAX_LISTED_EXAMS)
          .map((exam) => (
            <ListRow
              key={exam.id}
              hasChevron
              title={exam.title}
              subtitle={formatDetails([
                findById(input.subjects, exam.subjectId).name,
                formatDate(exam.date),
              ])}
              onPress={() => onEditExam(exam)}
            />
          ))}
    </CardList>
  );
}
