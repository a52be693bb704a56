/** The start times to offer for exams whose file gives only a half of the day. */
export const DEFAULT_PERIOD_START_TIMES = { am: '09:00', pm: '13:30' };
