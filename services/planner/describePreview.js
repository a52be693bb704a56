import { findById } from '../../utils/records';

// A "preview" is a result of `compareStrategies` with the `subjects` that it was computed for.

const MAX_NAMED_SUBJECTS = 2;
const NAMED_SESSION_COUNT = 5;

function listSubjectNames(records, subjects) {
  return records.map(({ subjectId }) => findById(subjects, subjectId).name);
}

function describeCoverage(unplannedNames, { t, formatter }) {
  if (unplannedNames.length === 0) {
    return { tone: 'success', message: t('generation.outcome.everySubject') };
  }
  const message =
    unplannedNames.length > MAX_NAMED_SUBJECTS
      ? t('generation.outcome.manyUnplanned', { subjectCount: unplannedNames.length })
      : t('generation.outcome.unplanned', { names: formatter.formatList(unplannedNames) });
  return { tone: 'warning', message };
}

function describeShortfall({ exam, examFocusMinutes, balancedMinutes }, { t, formatter }) {
  const message = t(`generation.outcome.${examFocusMinutes > 0 ? 'moreTime' : 'someTime'}`, {
    title: exam.title,
    examFocusTime: formatter.formatDuration(examFocusMinutes),
    balancedTime: formatter.formatDuration(balancedMinutes),
  });
  return { tone: 'success', message };
}

/** Returns what the plan of `strategy` would do, each `{ tone, message }`. */
export function listOutcomes({ plans, shortfall, subjects }, strategy, textContext) {
  const { newSessions, unplannedSubjects } = plans[strategy];
  if (newSessions.length === 0) {
    return [{ tone: 'warning', message: textContext.t('generation.outcome.noSessions') }];
  }

  const coverage = describeCoverage(listSubjectNames(unplannedSubjects, subjects), textContext);
  return strategy === 'balanced' && shortfall
    ? [coverage, describeShortfall(shortfall, textContext)]
    : [coverage];
}

/** Returns the text equivalent of the coloured strip that shows the plan of `strategy`. */
export function describePreview({ plans, subjects }, strategy, { t, formatter }) {
  const { newSessions } = plans[strategy];
  const names = listSubjectNames(newSessions.slice(0, NAMED_SESSION_COUNT), subjects);
  return t('generation.preview', { count: newSessions.length, names: formatter.formatList(names) });
}
