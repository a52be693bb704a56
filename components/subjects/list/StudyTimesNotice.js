import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { Notice } from '../../ui/Notice';

function selectNeedsStudyTimes({ exams, availabilitySlots, planSettings }) {
  return exams.length > 0 && availabilitySlots.length === 0 && !planSettings.generatedAt;
}

// Availability opens above the Plan tab, so that saving it leads to "Generate plan".
function openAvailability() {
  router.navigate('/');
  router.push('/availability');
}

/** Leads from the first exams to the one step that a first plan still needs. */
export function StudyTimesNotice() {
  const { t } = useTranslation();
  const needsStudyTimes = useAppStore(selectNeedsStudyTimes);
  if (!needsStudyTimes) return null;

  return (
    <Notice
      icon={CalendarClock}
      message={t('import.nextStep.message')}
      actionLabel={t('import.nextStep.action')}
      onPress={openAvailability}
    />
  );
}
