// A learner gives a column a "role". The reader knows more "fields", several to some roles.
const FIELDS_BY_ROLE = {
  title: ['title', 'gridCell'],
  subject: ['subject'],
  paper: ['paper'],
  code: ['code'],
  date: ['date', 'revisedDate'],
  startTime: ['startTime', 'session'],
  endTime: ['endTime'],
  duration: ['duration', 'durationHours', 'durationMinutes'],
  location: ['location', 'building'],
};

export const COLUMN_ROLES = Object.keys(FIELDS_BY_ROLE);

/** The fields from which a title can be made. */
export const NAME_FIELDS = ['title', 'gridCell', 'subject', 'paper', 'code', 'description'];

/** The fields whose column may turn out to hold the exam dates. */
export const DATE_FIELDS = ['date', 'revisedDate', 'day', 'startTime', 'session'];

/** Returns the role that stands for `field`, or null. */
export function getRole(field) {
  return COLUMN_ROLES.find((role) => FIELDS_BY_ROLE[role].includes(field)) ?? null;
}

export function filterByField(columns, ...fields) {
  return columns.filter((column) => fields.includes(column.field));
}

export function hasField(columns, ...fields) {
  return columns.some((column) => fields.includes(column.field));
}
