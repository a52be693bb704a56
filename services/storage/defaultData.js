import { toDateString } from '../../utils/dates';

/** Returns every collection as it stands in a fresh install. */
export function createDefaultData(now) {
  return {
    subjects: [],
    exams: [],
    topics: [],
    availabilitySlots: [],
    availabilityExceptions: [],
    availabilityOverrides: [],
    sessions: [],
    logs: [],
    sentEvents: [],
    timer: null,
    sessionBreak: null,
    planSettings: {
      planStart: toDateString(now),
      maxDailyMin: 180,
      breakMin: 10,
      generatedAt: null,
      strategy: null,
      inputHash: null,
      seasonStart: null,
      lastExam: null,
    },
    appSettings: {
      remindersOn: false,
      reminderMode: 'daily',
      reminderTime: '08:00',
      theme: 'system',
      onboardingCompleted: false,
      remindersOffered: false,
      lastSessionMinutes: null,
      planView: 'list',
      rhythmName: 'continuous',
      customRhythm: { studyMinutes: 40, breakMinutes: 10 },
      timerAlertsOffered: false,
    },
  };
}
