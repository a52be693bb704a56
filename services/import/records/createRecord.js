const EMPTY_RECORD = {
  title: '',
  subject: '',
  paper: '',
  // The name of one of a row's several sittings, such as "Oral".
  sitting: '',
  code: '',
  date: '',
  day: '',
  startTime: '',
  session: '',
  endDate: '',
  endTime: '',
  timeZone: '',
  durationMinutes: '',
  durationHours: '',
  duration: '',
  building: '',
  location: '',
  externalRef: '',
  status: '',
  isAllDay: false,
  isDateInherited: false,
  // A date from a column that is not used. A record that has one is only counted.
  otherDate: '',
  // The date from which a missing year is counted, when a heading gives one.
  seasonStart: null,
  source: null,
};

/** Returns a "record": the unparsed texts of one exam, from a table row, a grid cell or a line. */
export function createRecord(fields) {
  return { ...EMPTY_RECORD, ...fields };
}
