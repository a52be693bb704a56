import { isJsonEqual } from '../../utils/isJsonEqual';
import { MINUTES_PER_DAY } from '../../utils/times';
import { getSessionRange, hasSessionEnded } from './sessionStatus';

// "Edits" are the fields that the editor has set since it opened on a session.

const SCHEDULE_FIELDS = ['date', 'startTime', 'minutes', 'subjectId'];
const CONTENT_FIELDS = ['topicIds', 'note'];
const LOCKING_FIELDS = [...SCHEDULE_FIELDS, ...CONTENT_FIELDS];

/**
 * Returns `session` with `edits`. It is locked while its date, start time, length or subject
 * differs, and until its end also while its topics or note do, unless `edits` set `locked`.
 */
export function applySessionEdits(session, edits, wallClock) {
  const draft = { ...session, ...edits };
  draft.note = draft.note?.trim() || null;
  if (draft.subjectId !== session.subjectId) draft.topicIds = edits.topicIds ?? null;

  const lockingFields = hasSessionEnded(draft, wallClock) ? SCHEDULE_FIELDS : LOCKING_FIELDS;
  const isEdited = lockingFields.some((field) => !isJsonEqual(draft[field], session[field]));
  return { ...draft, locked: edits.locked ?? (session.locked || isEdited) };
}

/**
 * Returns `edits` followed by `changes`. Choosing a subject discards the picked topics, and a
 * change that locks overrides an earlier unlock.
 */
export function mergeSessionEdits(edits, changes) {
  const mergedEdits = { ...edits, ...changes };
  if ('subjectId' in changes) delete mergedEdits.topicIds;
  if (!edits.locked && LOCKING_FIELDS.some((field) => field in changes)) delete mergedEdits.locked;
  return mergedEdits;
}

export function doesSessionPassMidnight(session) {
  return getSessionRange(session).endMinute > MINUTES_PER_DAY;
}
