import { findCourseCode, isCourseCode } from '../titles/courseCodes';
import { stripNotice } from '../titles/notices';
import { hasPaperLabel } from '../titles/stripExamTerms';

const PAPER_NUMBER_PATTERN = /^(?:\d{1,2}[a-z]?|i{1,3})$/i;
const DEPARTMENT_PATTERN = /^[A-Z]{2,5}$/;
const COURSE_NUMBER_PATTERN = /^\d{3,5}[A-Z]?$/;

function separateCode({ subject, code }) {
  // Registrars split "MATH 101" into two columns, and "MATH" alone would merge its courses.
  if (DEPARTMENT_PATTERN.test(subject) && COURSE_NUMBER_PATTERN.test(code)) {
    return { subject: '', code: `${subject} ${code}` };
  }
  return isCourseCode(subject) ? { subject: '', code: subject } : { subject, code };
}

function appendPaper(name, paperText) {
  if (paperText === '') return name;
  const paper = PAPER_NUMBER_PATTERN.test(paperText) ? `Paper ${paperText}` : paperText;
  if (name.toLowerCase().includes(paper.toLowerCase())) return name;
  return paper.toLowerCase().startsWith(name.toLowerCase()) ? paper : `${name} ${paper}`;
}

/** Returns the `{ title, subjectName, code }` of `record`. Each may be null. */
export function readNames(record, { inferSubjectName }) {
  const { subject, code } = separateCode(record);
  const title = appendPaper(record.title || subject || (record.paper ? '' : code), record.paper);
  // Without a title or paper beside it, a subject cell is a title too: "Biology Paper 1".
  const isSubjectName = subject && title !== subject && !hasPaperLabel(subject);
  const subjectName = isSubjectName ? stripNotice(subject) : inferSubjectName(subject || title);
  return {
    title: title ? appendPaper(title, record.sitting) : null,
    subjectName: subjectName || code || null,
    code: code || findCourseCode(title) || findCourseCode(subject),
  };
}
