/**
 * Returns a session's `name`, which tells it apart from every other ("Maths, Tue 13 Apr, 17:00"),
 * and the `details` shown beneath its subject ("17:00–17:45 · 45 min").
 */
export function describeSession({ date, startTime, minutes }, subject, formatter) {
  return {
    name: [subject.name, formatter.formatDate(date), formatter.formatTime(startTime)].join(', '),
    details: formatter.formatDetails([
      formatter.formatTimeRange(startTime, minutes),
      formatter.formatDuration(minutes),
    ]),
  };
}
