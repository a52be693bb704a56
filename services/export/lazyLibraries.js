/** Resolves to the module of `createCalendarFile`. It and ical.js are evaluated on the first call. */
export function loadCalendarFileModule() {
  return import('./calendarFile/createCalendarFile');
}
