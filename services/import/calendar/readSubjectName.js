import { inferSubjectName } from '../inferSubjectName';
import { readText } from './propertyValues';

// Learning platforms title an event by its topic and name the course elsewhere: Moodle in
// CATEGORIES, and Canvas in brackets after the title.
const MOODLE_PRODUCT_PATTERN = /moodle/i;
const CANVAS_UID_PATTERN = /^event-(?:assignment|calendar-event)-/i;

function findCourseText(event, title) {
  if (MOODLE_PRODUCT_PATTERN.test(event.PRODID?.value ?? '')) return readText(event.CATEGORIES);
  if (CANVAS_UID_PATTERN.test(event.UID?.value ?? '') && title.endsWith(']')) {
    return title.slice(title.lastIndexOf('[') + 1, -1);
  }
  return null;
}

/** Returns the subject of `event`, from its course or else from its `title`, or null. */
export function readSubjectName(event, title) {
  const courseText = findCourseText(event, title);
  return (courseText && inferSubjectName(courseText)) || inferSubjectName(title);
}
