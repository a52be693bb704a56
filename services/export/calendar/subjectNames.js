import { estimateVisibleText } from '../textMetrics';
import { ROW_PADDING, SUBJECT_BAR_WIDTH } from './dimensions';

// In em. A time includes the space after it; the suffix is an ellipsis or the tick of a done session.
const TIME_WIDTH = 2.8;
const TWELVE_HOUR_TIME_WIDTH = 4.4;
const SUFFIX_WIDTH = 1.3;

function getVisibleName({ name }, { rowWidth, fontSize, locale }) {
  const timeWidth = locale.uses24HourClock ? TIME_WIDTH : TWELVE_HOUR_TIME_WIDTH;
  const width =
    rowWidth - SUBJECT_BAR_WIDTH - 2 * ROW_PADDING - (timeWidth + SUFFIX_WIDTH) * fontSize;
  return estimateVisibleText(name, { fontSize, width });
}

/** Returns true when a row of `{ rowWidth, fontSize, locale }` may cut the name of `subject`. */
export function isNameTruncated(subject, rowMetrics) {
  return getVisibleName(subject, rowMetrics) !== subject.name;
}

/**
 * Returns a Map from subject id to a number, for the `subjects` whose truncated name could be
 * another's. Rows and the legend show the number, so that they match without colour.
 */
export function assignSubjectNumbers(subjects, rowMetrics) {
  const ambiguousSubjects = subjects.filter((subject) => {
    const visibleName = getVisibleName(subject, rowMetrics);
    if (visibleName === subject.name) return false;
    return subjects.some((other) => other !== subject && other.name.startsWith(visibleName));
  });
  return new Map(ambiguousSubjects.map((subject, index) => [subject.id, index + 1]));
}
