/** Returns the title of `session` in reminders and exports, without its topics. It needs its `subject`. */
export function getSessionTitle(session) {
  return session.subject.name;
}

/** Returns the name that tells a session apart from every other: "Maths, Tue 13 Apr, 17:00". */
export function describeSession(session, subject, formatter) {
  return [
    getSessionTitle({ ...session, subject }),
    formatter.formatDate(session.date),
    formatter.formatTime(session.startTime),
  ].join(', ');
}
