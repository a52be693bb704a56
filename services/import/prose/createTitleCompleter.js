import { inferSubjectName } from '../inferSubjectName';
import { readSentenceNames } from './readSentenceNames';

/** Returns the subject when `text` holds nothing else, or ''. */
function readSubjectHeading(text) {
  const name = text.replace(/:$/, '');
  return inferSubjectName(name) === name && readSentenceNames([name]).title === name ? name : '';
}

/**
 * Returns a function to call with the `records` and `text` of each line in turn. It gives a title
 * such as "Paper 2" the subject of the exam or the heading directly before it.
 */
export function createTitleCompleter() {
  let subjectName = '';

  function completeTitle(record) {
    const ownSubjectName = inferSubjectName(record.title);
    if (!ownSubjectName) return { ...record, title: `${subjectName} ${record.title}`.trim() };
    subjectName = ownSubjectName;
    return record;
  }

  return (records, text) => {
    if (records.length === 0) subjectName = /\d/.test(text) ? '' : readSubjectHeading(text);
    return records.map(completeTitle);
  };
}
