import { router } from 'expo-router';

import { useAppStore } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { isExamUpcoming } from '../../../services/exams/examSchedule';
import * as icons from '../../../theme/icons';
import { toWallClock } from '../../../utils/times';
import { Notice } from '../../ui/Notice';

function selectNeedsStudyTimes({ exams, availabilitySlots, planSettings }, wallClock) {
  if (availabilitySlots.length > 0 || planSettings.generatedAt) return false;
  return exams.some((exam) => isExamUpcoming(exam, wallClock));
}

// Availability opens above the Plan tab, so that saving it leads to "Generate plan".
function openAvailability() {
  router.navigate('/');
  router.push('/availability');
}

/** Leads from the first exams to the one step that a first plan still needs. */
export function StudyTimesNotice() {
  const { t } = useTranslation();
  const wallClock = toWallClock(useNow());
  const needsStudyTimes = useAppStore((state) => selectNeedsStudyTimes(state, wallClock));
  if (!needsStudyTimes) return null;

  return (
    <Notice
      icon={icons.calendarClock}
      message={t('import.nextStep.message')}
      actionLabel={t('import.nextStep.action')}
      onPress={openAvailability}
    />
  );
}
