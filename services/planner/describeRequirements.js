import { toDateString } from '../../utils/dates';
import { sortByStart } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { getWeeklyMinutes } from '../availability/getWeeklyMinutes';
import { isExamUpcoming } from '../exams/examSchedule';
import { hasAvailability } from './planStatus';

// Each returns `{ isMet, title, subtitle }` for one of the two things that a plan needs.

export function describeExamRequirement({ exams, now }, { t, formatter }) {
  const wallClock = toWallClock(now);
  const upcomingExams = sortByStart(exams.filter((exam) => isExamUpcoming(exam, wallClock)));
  if (upcomingExams.length === 0) {
    const textKey = `generation.exams.${exams.length > 0 ? 'allPast' : 'missing'}`;
    return { isMet: false, title: t(`${textKey}.title`), subtitle: t(`${textKey}.hint`) };
  }

  const subjectCount = new Set(upcomingExams.map((exam) => exam.subjectId)).size;
  const count = upcomingExams.length;
  const subjects = t('common.subjectCount', { count: subjectCount });
  const date = formatter.formatDate(upcomingExams[0].date);
  return {
    isMet: true,
    title: t('generation.exams.summary', { count, subjects }),
    subtitle: t('generation.exams.firstDate', { count, date }),
  };
}

export function describeAvailabilityRequirement(input, { t, formatter }) {
  const today = toDateString(input.now);
  if (input.availabilitySlots.length === 0) {
    const isMet = hasAvailability(input, today);
    const textKey = `generation.availability.${isMet ? 'overridesOnly' : 'missing'}`;
    return { isMet, title: t(`${textKey}.title`), subtitle: t(`${textKey}.hint`) };
  }

  const { planStart, maxDailyMin } = input.planSettings;
  const { formatDate, formatDetails, formatDuration } = formatter;
  const weeklyMinutes = getWeeklyMinutes(input.availabilitySlots);
  return {
    isMet: true,
    title: t('generation.availability.summary', { duration: formatDuration(weeklyMinutes) }),
    subtitle: formatDetails([
      planStart > today
        ? t('generation.availability.fromDate', { date: formatDate(planStart) })
        : t('generation.availability.fromToday'),
      t('availability.dailyMaximum', { duration: formatDuration(maxDailyMin) }),
    ]),
  };
}
