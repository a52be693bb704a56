import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSubject } from '../../hooks/useSubject';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const COLLAPSED_NOTICE_COUNT = 3;

// Every other cause is fixed on the Availability screen.
const SUBJECT_CAUSE_CODES = ['longerThanSlots', 'noTimeInWindow', 'examToday', 'beyondHorizon'];

function getFixRoute({ subjectId, causeCode }) {
  if (causeCode === 'sessionLimit') return '/subjects';
  return SUBJECT_CAUSE_CODES.includes(causeCode) ? `/subject/${subjectId}` : '/availability';
}

function UnplannedNotice({ unplannedSubject, onNavigate, onChangeStrategy }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { name, sessionMinutes } = useSubject(unplannedSubject.subjectId);
  // As the default, Exam focus leaves out only subjects that Balanced would leave out too.
  const isExamFocusPicked = useAppStore((state) => state.planSettings.strategy === 'examFocus');
  const isStrategyCause =
    isExamFocusPicked && unplannedSubject.causeCode === 'takenByOtherSubjects';
  const causeKey = isStrategyCause ? 'takenByUrgentSubjects' : unplannedSubject.causeCode;

  return (
    <Notice
      tone="warning"
      title={t('generation.unplanned.title', { name })}
      message={t(`generation.unplanned.causes.${causeKey}`, {
        duration: formatDuration(sessionMinutes),
      })}
      actionLabel={t('generation.unplanned.fix')}
      onPress={isStrategyCause ? onChangeStrategy : () => onNavigate(getFixRoute(unplannedSubject))}
    />
  );
}

/** Says why each of `unplannedSubjects` has no session. Each notice leads to its fix. */
export function UnplannedNotices({ unplannedSubjects, ...fixHandlers }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_NOTICE_COUNT);
  const hiddenCount = unplannedSubjects.length - visibleCount;

  return (
    <>
      {unplannedSubjects.slice(0, visibleCount).map((unplannedSubject) => (
        <UnplannedNotice
          key={unplannedSubject.subjectId}
          unplannedSubject={unplannedSubject}
          {...fixHandlers}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('generation.unplanned.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(unplannedSubjects.length)}
        />
      )}
    </>
  );
}
