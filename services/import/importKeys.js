import { foldText } from '../../utils/cleanText';
import { groupBy } from '../../utils/collections';
import { stripNotice } from './titles/notices';

// Row numbers start at 0 or 1, or a little above when rows have been deleted.
const MAX_FIRST_ROW_NUMBER = 99;
// Some calendar generators number their events "0@default", "1@default" and so on.
const ROW_NUMBER_PATTERN = /^\d+(?:\.|@default)?$/;
const PUNCTUATION_PATTERN = /[ ,.:;*()[\]'’"_|–—-]+/g;

function toKeyPart(text) {
  return text ? foldText(stripNotice(text)).replace(PUNCTUATION_PATTERN, ' ').trim() : '';
}

function getNameKey({ code, subjectName, title }) {
  return `name:${toKeyPart(code)}|${toKeyPart(subjectName)}|${toKeyPart(title)}`;
}

function areRowNumbers(externalRefs) {
  return (
    externalRefs.every((externalRef) => ROW_NUMBER_PATTERN.test(externalRef)) &&
    externalRefs.some((externalRef) => parseInt(externalRef, 10) <= MAX_FIRST_ROW_NUMBER)
  );
}

/**
 * Returns a function that adds `importKey` to one of a file's `exams` or `cancelledExams`. The key
 * is the exam's identity in later versions of the file: its own identifier, else its names.
 */
export function createKeyAssigner(exams, cancelledExams) {
  const examsByRef = groupBy(exams, (exam) => exam.externalRef);
  const hasRowNumbers = areRowNumbers(
    [...exams, ...cancelledExams].map((exam) => exam.externalRef).filter(Boolean),
  );
  return (exam) => {
    const externalRef = hasRowNumbers ? null : exam.externalRef;
    const isShared = examsByRef.get(externalRef)?.length > 1;
    const importKey = externalRef && !isShared ? `id:${externalRef}` : getNameKey(exam);
    return { ...exam, externalRef, importKey };
  };
}
