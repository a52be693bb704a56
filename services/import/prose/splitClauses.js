import { findSchedule } from '../values/findSchedule';
import { readSentenceNames } from './readSentenceNames';

const SEPARATORS = ['; ', /,? (?:and|y) /, /; |,? (?:and|y) (?=\D)|, (?=\D)/, ', '];

/** Splits `text` where that leaves each part a name and 1 as its `countKey`, or returns null. */
function splitByValue(text, countKey) {
  const isComplete = (clause) => {
    const schedule = findSchedule(clause);
    return schedule[countKey] === 1 && readSentenceNames(schedule.otherTexts).title !== '';
  };
  const splits = SEPARATORS.map((separator) => text.split(separator));
  return splits.find((clauses) => clauses.every(isComplete)) ?? null;
}

/** Returns one clause for each exam in `sentence`. A date before all the names is given to each. */
export function splitClauses(sentence) {
  const { dateText, dateCount, timeCount } = findSchedule(sentence);
  if (dateCount > 1) return splitByValue(sentence, 'dateCount') ?? [sentence];
  if (timeCount < 2) return [sentence];

  const dateIndex = sentence.indexOf(dateText);
  if (readSentenceNames([sentence.slice(0, dateIndex)]).title) return [sentence];
  const clauses = splitByValue(sentence.slice(dateIndex + dateText.length), 'timeCount');
  return clauses?.map((clause) => `${dateText}, ${clause}`) ?? [sentence];
}
