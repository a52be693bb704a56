import { inferSubjectName } from '../inferSubjectName';
import { isCourseCode } from '../titles/courseCodes';
import { hasPaperLabel } from '../titles/stripExamTerms';

const PAPER_NUMBER_PATTERN = /^(?:\d{1,2}[a-z]?|i{1,3})$/i;
const DEPARTMENT_PATTERN = /^[A-Z]{2,5}$/;
const COURSE_NUMBER_PATTERN = /^\d{3,5}[A-Z]?$/;

/** Registrars split "MATH 101" into two columns, and "MATH" alone would merge its courses. */
function joinDepartmentCode({ subjects, code }) {
  const department = subjects.find((text) => DEPARTMENT_PATTERN.test(text));
  const courseNumber = [...subjects, code].find((text) => COURSE_NUMBER_PATTERN.test(text));
  if (!department || !courseNumber) return subjects;
  return subjects.map((text) => (text === department ? `${department} ${courseNumber}` : text));
}

function appendPaper(name, paperText) {
  const paper = PAPER_NUMBER_PATTERN.test(paperText) ? `Paper ${paperText}` : paperText;
  if (name.toLowerCase().includes(paper.toLowerCase())) return name;
  return paper.toLowerCase().startsWith(name.toLowerCase()) ? paper : `${name} ${paper}`;
}

/** Returns the `{ title, subjectName }` of `record`. Either may be null. */
export function readNames(record) {
  const subjects = joinDepartmentCode(record);
  const subject = subjects.find((text) => !isCourseCode(text));
  const code = subjects.find(isCourseCode) ?? record.code;
  const [ownTitle] = record.titles;

  const name = ownTitle || subject || (record.paper ? '' : code || record.description);
  const title = appendPaper(name, record.paper) || null;
  // Without a title or paper beside it, a subject cell is a title too: "Biology Paper 1".
  const isSubjectName = subject && title !== subject && !hasPaperLabel(subject);
  const subjectName = isSubjectName ? subject : inferSubjectName(subject ?? title ?? '');
  return { title, subjectName: subjectName || code || null };
}
