import { findById } from '../../utils/records';
import { getExamName } from '../exams/examText';

// A "preview" is a result of `compareStrategies` with the `subjects` that it was computed for.

const MAX_NAMED_EXAMS = 2;
const NAMED_SESSION_COUNT = 5;

function listSubjectNames(records, subjects) {
  return records.map(({ subjectId }) => findById(subjects, subjectId).name);
}

function describeCoverage(warnings, subjects, { t, formatter }) {
  const titles = warnings
    .flatMap((warning) => warning.exams ?? [])
    .map((exam) => getExamName(exam, findById(subjects, exam.subjectId)));
  if (titles.length === 0) return { tone: 'success', message: t('generation.outcome.everyExam') };

  const message =
    titles.length > MAX_NAMED_EXAMS
      ? t('generation.outcome.manyUnplanned', { count: titles.length })
      : t('generation.outcome.unplanned', { titles: formatter.formatList(titles) });
  return { tone: 'warning', message };
}

function describeShortTargets(warnings, { t }) {
  const count = warnings.filter((warning) => warning.code === 'shortTarget').length;
  return count > 0 && { tone: 'warning', message: t('generation.outcome.shortTargets', { count }) };
}

function describeLowShares(warnings, subjects, { t }) {
  const lowShares = warnings.filter((warning) => warning.code === 'lowShare');
  const [name] = listSubjectNames(lowShares, subjects);
  const count = lowShares.length;
  return (
    count > 0 && { tone: 'warning', message: t('generation.outcome.lowShares', { count, name }) }
  );
}

function describeShortfall(
  { exam, examFocusMinutes, balancedMinutes },
  subjects,
  { t, formatter },
) {
  const message = t(`generation.outcome.${examFocusMinutes > 0 ? 'moreTime' : 'someTime'}`, {
    title: getExamName(exam, findById(subjects, exam.subjectId)),
    examFocusTime: formatter.formatDuration(examFocusMinutes),
    balancedTime: formatter.formatDuration(balancedMinutes),
  });
  return { tone: 'success', message };
}

/** Returns what the plan of `strategy` would do, each `{ tone, message }`. */
export function listOutcomes({ plans, shortfall, subjects }, strategy, textContext) {
  const { newSessions, warnings } = plans[strategy];
  if (newSessions.length === 0) {
    return [{ tone: 'warning', message: textContext.t('generation.outcome.noSessions') }];
  }

  return [
    describeCoverage(warnings, subjects, textContext),
    describeShortTargets(warnings, textContext),
    describeLowShares(warnings, subjects, textContext),
    strategy === 'balanced' && shortfall && describeShortfall(shortfall, subjects, textContext),
  ].filter(Boolean);
}

/** Returns the text equivalent of the coloured strip that shows the plan of `strategy`. */
export function describePreview({ plans, subjects }, strategy, { t, formatter }) {
  const { newSessions } = plans[strategy];
  const names = listSubjectNames(newSessions.slice(0, NAMED_SESSION_COUNT), subjects);
  return t('generation.preview', { count: newSessions.length, names: formatter.formatList(names) });
}
