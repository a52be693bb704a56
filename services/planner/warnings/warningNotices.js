// A "notice" is the text of one warning, `{ key, tone, title, message, actionLabel }`, with either
// the `fix` that its action applies or the `route` that it opens.
import { findById } from '../../../utils/records';
import { getOverrideName } from '../../availability/availabilityText';
import { createFixFinder } from './createFixFinder';
import { findCauseCode } from './findCauseCode';
import { findUnusedSlotFix } from './findUnusedSlotFix';
import { createFixPreviewer } from './planFixes';
import { listPlanWarnings } from './planWarnings';

// Every other cause leads to the Availability screen.
const SUBJECT_CAUSE_CODES = [
  'longerThanSlots',
  'noTimeInWindow',
  'examToday',
  'beyondHorizon',
  'takenByTargets',
];
// The cause of a 'noSession' warning varies, and comes from `findCauseCode`.
const CAUSE_CODE_BY_WARNING_CODE = { shortTarget: 'noTimeForTarget', lowShare: 'takenByTargets' };

/** Returns the `key` of the notice for one of the results of `listPlanWarnings`. */
export function getWarningKey({ code, subjectId }) {
  return `${code}-${subjectId}`;
}

/** Returns the headline of one of the results of `listPlanWarnings`. */
export function getWarningTitle({ code, subjectId, minutes }, subjects, { t, formatter }) {
  const { name } = findById(subjects, subjectId);
  const duration = minutes && formatter.formatDuration(minutes);
  return t(`generation.warnings.${code}`, { name, duration });
}

/** Returns the locale `key` and `values` that name the change made by `fix`. */
function getFixTextParameters(fix, { t, formatter }) {
  const { code, override } = fix;
  if (code === 'dailyMaximum') {
    const duration = formatter.formatDuration(fix.maxDailyMin);
    if (!override) return { key: code, values: { duration } };
    const name = getOverrideName(override, formatter);
    return { key: 'overrideMaximum', values: { duration, name } };
  }
  if (code === 'sessionLength') {
    const duration = formatter.formatDuration(fix.sessionMinutes);
    return { key: fix.subjectId ? code : 'allSessionLengths', values: { duration } };
  }
  return { key: code, values: { name: t(`generation.strategies.${fix.strategy}.name`) } };
}

function describeFix(fix, warning, { t, formatter }) {
  const { key, values } = getFixTextParameters(fix, { t, formatter });
  const gain = warning.code === 'shortTarget' ? formatter.formatDuration(fix.gain) : fix.gain;
  const effectKey = `${warning.code}${fix.isComplete ? '' : 'Partly'}`;
  return {
    fix,
    message: t(`generation.fixes.${key}.${effectKey}`, { ...values, gain }),
    actionLabel: t(`generation.fixes.actions.${fix.code}`),
  };
}

function getDestination(causeCode, subjectId) {
  if (causeCode === 'sessionLimit') return { name: 'subjects', route: '/subjects' };
  return SUBJECT_CAUSE_CODES.includes(causeCode)
    ? { name: 'subject', route: `/subject/${subjectId}` }
    : { name: 'availability', route: '/availability' };
}

function describeCause(input, { code, subjectId, exams }, t) {
  const causeCode = CAUSE_CODE_BY_WARNING_CODE[code] ?? findCauseCode(input, exams[0]);
  const { name, route } = getDestination(causeCode, subjectId);
  return {
    route,
    message: t(`generation.warnings.causes.${causeCode}`),
    actionLabel: t(`generation.warnings.destinations.${name}`),
  };
}

function describeUnusedSlots(fix, { t, formatter: { formatDuration } }) {
  const values = { duration: formatDuration(fix.sessionMinutes), gain: formatDuration(fix.gain) };
  return {
    key: 'unusedSlots',
    tone: 'accent',
    title: t('generation.unusedSlots.title'),
    message: t('generation.unusedSlots.message', values),
    actionLabel: t(`generation.fixes.actions.${fix.code}`),
    fix,
  };
}

function describeWarning(input, warning, fix, textContext) {
  const { t, formatter } = textContext;
  const action = fix ? describeFix(fix, warning, textContext) : describeCause(input, warning, t);
  const titles = warning.exams && formatter.formatList(warning.exams.map((exam) => exam.title));
  return {
    ...action,
    key: getWarningKey(warning),
    tone: 'warning',
    title: getWarningTitle(warning, input.subjects, textContext),
    message: titles
      ? `${t('generation.warnings.exams', { titles })} ${action.message}`
      : action.message,
  };
}

/**
 * Resolves to notices for the first `maxCount` warnings of the plan in `input`, which has a
 * `strategy`, and for slots that go unused. It runs the planner several times, and rejects with an
 * AbortError if `signal` is aborted before one of them.
 */
export async function listWarningNotices({ input, maxCount = Infinity, signal }, textContext) {
  const warnings = listPlanWarnings(input);
  const previewFix = createFixPreviewer(input, signal);
  const findFix = createFixFinder(input, warnings, previewFix);

  const notices = [];
  for (const warning of warnings.slice(0, maxCount)) {
    notices.push(describeWarning(input, warning, await findFix(warning), textContext));
  }

  const offersShorterSessions = notices.some(({ fix }) => fix?.code === 'sessionLength');
  const unusedSlotFix = offersShorterSessions ? null : await findUnusedSlotFix(input, previewFix);
  return unusedSlotFix ? [...notices, describeUnusedSlots(unusedSlotFix, textContext)] : notices;
}
