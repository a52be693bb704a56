import { ImportError } from '../ImportError';
import { assertRowCount } from '../importLimits';

// Other properties are skipped. They are most of the lines of a calendar service's export.
const PROPERTY_NAMES = [
  'BEGIN|END|METHOD|PRODID',
  'UID|SUMMARY|LOCATION|CATEGORIES|STATUS|SEQUENCE|LAST-MODIFIED|DTSTAMP',
  'DTSTART|DTEND|DURATION|RRULE|RDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO',
].join('|');
// Exchange leaves a zone name such as "(UTC+01:00) Amsterdam" unquoted, despite its colon.
const BRACKETED_OFFSET = '\\((?:UTC|GMT)[+-]\\d\\d:\\d\\d\\)';
// A name, its parameters and the colon before its value. A quoted parameter may hold a colon.
const PROPERTY_START_PATTERN = new RegExp(
  `^(${PROPERTY_NAMES}) ?(;(?:${BRACKETED_OFFSET}|[^":]|"[^"]*"){0,500})?:`,
  'i',
);
const INDENTED_EVENT_PATTERN = /^[ \t]+(?:BEGIN|END):VEVENT$/im;

function splitContentLines(text) {
  // In a file that indents its components, leading space is not a fold.
  if (INDENTED_EVENT_PATTERN.test(text)) return text.split('\n').map((line) => line.trim());
  return text.replace(/\n[ \t]/g, '').split('\n');
}

function beginComponent(state, componentName) {
  if (componentName === 'VCALENDAR') {
    state.isCalendarOpen = true;
    state.calendarProperties = {};
  } else if (componentName === 'VEVENT') {
    state.openEvent = { ...state.calendarProperties };
    state.nestingDepth = 0;
    state.events.push(state.openEvent);
    assertRowCount(state.events.length);
  } else {
    if (componentName === 'VTIMEZONE') state.observances = [];
    if (componentName === 'STANDARD' || componentName === 'DAYLIGHT') state.observances?.push({});
    state.nestingDepth += 1;
  }
}

function endComponent(state, componentName) {
  if (componentName === 'VTIMEZONE') state.observances = null;
  if (componentName === 'VCALENDAR') state.isCalendarOpen = false;
  else if (componentName === 'VEVENT') state.openEvent = null;
  else state.nestingDepth -= 1;
}

function readLine(state, line) {
  const match = PROPERTY_START_PATTERN.exec(line);
  if (!match) return;
  const name = match[1].toUpperCase();
  const property = { parameters: match[2] ?? '', value: line.slice(match[0].length).trim() };

  if (name === 'BEGIN') beginComponent(state, property.value.toUpperCase());
  else if (name === 'END') endComponent(state, property.value.toUpperCase());
  else if (name === 'METHOD' || name === 'PRODID') state.calendarProperties[name] = property;
  else if (state.openEvent && state.nestingDepth <= 0) state.openEvent[name] ??= property;
  else if (name === 'TZID') state.observancesByZoneName.set(property.value, state.observances);
  else if (state.observances?.length > 0) state.observances.at(-1)[name] = property;
}

/**
 * Returns `{ events, observancesByZoneName }`: each VEVENT, and the parts of each VTIMEZONE, as an
 * object from upper-case property name to `{ parameters, value }`. An event has the METHOD and
 * PRODID of its calendar, and no property of a nested component such as VALARM.
 */
export function readCalendar(text) {
  const state = {
    events: [],
    openEvent: null,
    observances: null,
    observancesByZoneName: new Map(),
    nestingDepth: 0,
    isCalendarOpen: false,
    calendarProperties: {},
  };
  for (const line of splitContentLines(text)) readLine(state, line);
  if (state.isCalendarOpen || state.openEvent) {
    throw new ImportError('unreadable', 'incompleteCalendar');
  }
  return { events: state.events, observancesByZoneName: state.observancesByZoneName };
}
