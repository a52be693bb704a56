import { foldText } from '../../../utils/cleanText';
import { addMonthsToDate, joinDateParts } from '../../../utils/dates';
import { MONTHS_BY_NAME } from './dateNames';

const ACADEMIC_YEAR_START_MONTH = 9;
// Orals and practicals may come this long before the month that a heading names.
const LEAD_MONTH_COUNT = 4;
const AUTUMN_EXAM_MONTH = 11;

const YEARS_PATTERN = /\b(20\d\d)(?: ?[-–/] ?(?:20)?(\d\d)(?![-/]))?\b/;
// Any other year may be that of an intake, a syllabus or a room.
const TIMETABLE_WORD_PATTERN =
  /exam|mock|final|mid-?term|time.?table|schedule|date.?sheet|semest|term\b|session|series|academic|spring|summer|autumn|fall|winter|prufung|klausur|curso|convocatoria|cuatrimestre/;
const COHORT_YEAR_PATTERN =
  /(?:class of|batch|intake|cohort|regulations?|scheme|©)[ :-]*20[\d/-]+|20[\d/-]+ (?:batch|intake|cohort|admission|regulation|scheme|pattern)/g;

/**
 * Returns the first date of the 12 months that a heading such as "Exams, June 2027" or
 * "Timetable 2026/27" covers, or null when `text` gives no such year.
 */
export function findSeasonStart(text) {
  if (!text.includes('20')) return null;
  const foldedText = foldText(text).replace(COHORT_YEAR_PATTERN, '');
  const [, yearText, endYearText] = YEARS_PATTERN.exec(foldedText) ?? [];
  if (!yearText) return null;

  const [, monthName, monthYear] =
    [...foldedText.matchAll(/([a-z]+)(?: \d\d?)?[ ,.'-]+(20\d\d)\b/g)].find((match) =>
      MONTHS_BY_NAME.has(match[1]),
    ) ?? [];
  const startBefore = (year, month) =>
    addMonthsToDate(joinDateParts(year, month, 1), -LEAD_MONTH_COUNT);
  if (monthName) return startBefore(Number(monthYear), MONTHS_BY_NAME.get(monthName));
  if (!TIMETABLE_WORD_PATTERN.test(foldedText)) return null;

  const year = Number(yearText);
  if (endYearText) {
    const isAcademicYear = Number(endYearText) === (year + 1) % 100;
    return isAcademicYear ? joinDateParts(year, ACADEMIC_YEAR_START_MONTH, 1) : null;
  }
  const isAutumn = /autumn|fall/.test(foldedText);
  return isAutumn ? startBefore(year, AUTUMN_EXAM_MONTH) : joinDateParts(year, 1, 1);
}
