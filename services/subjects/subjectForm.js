import { pickKeys } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/times';

const COPIED_FIELDS = ['name', 'colour', 'priority', 'sessionMinutes', 'windowStart', 'windowEnd'];
// At most two decimals, so that "1,000" is refused and not read as one hour.
const HOURS_PATTERN = /^\d+([.,]\d{1,2})?$/;

/** Returns the minutes in `hoursText`: null when it is blank, and NaN when it is no number. */
function parseTargetMinutes(hoursText) {
  const text = hoursText.trim();
  if (text === '') return null;
  if (!HOURS_PATTERN.test(text)) return NaN;
  return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_HOUR);
}

/** Returns `targetMinutes` in hours, with the decimal separator of `languageTag`. */
function formatTargetHours(targetMinutes, languageTag) {
  if (targetMinutes === null) return '';
  const hours = targetMinutes / MINUTES_PER_HOUR;
  return hours.toLocaleString(languageTag, { maximumFractionDigits: 2, useGrouping: false });
}

/** Returns the editable fields of `subject`, with its target as the text `targetHours`. */
export function toSubjectFormValues(subject, languageTag) {
  const targetHours = formatTargetHours(subject.targetMinutes, languageTag);
  return { ...pickKeys(subject, COPIED_FIELDS), targetHours };
}

/** Returns `subject` with the form `values` applied. */
export function applySubjectFormValues(subject, { name, targetHours, ...values }) {
  return {
    ...subject,
    ...values,
    name: name.trim(),
    targetMinutes: parseTargetMinutes(targetHours),
  };
}

/** Returns the form values of `subject`, with the edits that `values` make to `previousSubject`. */
export function rebaseSubjectFormValues(values, { previousSubject, subject, languageTag }) {
  const edits = Object.entries(applySubjectFormValues(previousSubject, values)).filter(
    ([field, value]) => value !== previousSubject[field],
  );
  const editedSubject = { ...subject, ...Object.fromEntries(edits) };
  const isTargetEdited = editedSubject.targetMinutes !== subject.targetMinutes;
  return {
    ...toSubjectFormValues(editedSubject, languageTag),
    ...(isTargetEdited && { targetHours: values.targetHours }),
  };
}
