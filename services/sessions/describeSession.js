/** Returns the name that tells a session apart from every other: "Maths, Tue 13 Apr, 17:00". */
export function describeSession({ date, startTime }, subject, formatter) {
  return [subject.name, formatter.formatDate(date), formatter.formatTime(startTime)].join(', ');
}
