import { ImportError } from '../ImportError';
import { isDateText } from '../values/parseDateCell';
import { DATE_FALLBACK_FIELDS, listColumnIndices } from './mapColumns';

const SAMPLE_SIZE = 50;
const EXAM_HEADER_PATTERN = /exam|final/i;

function isDateColumn(rows, index) {
  const sampleTexts = rows
    .map((cells) => cells[index] ?? '')
    .filter((text) => /\d/.test(text))
    .slice(0, SAMPLE_SIZE);
  return sampleTexts.filter(isDateText).length > sampleTexts.length / 2;
}

/**
 * Returns the index of the column of exam dates. A header that mentions the exam is preferred:
 * beside "Exam start", "Start date" is the first day of the course.
 */
export function findDateIndex(headers, rows, columns) {
  const indices = [
    ...(columns.date ?? []),
    ...listColumnIndices(columns, DATE_FALLBACK_FIELDS).filter((index) =>
      isDateColumn(rows, index),
    ),
  ];
  if (indices.length === 0) throw new ImportError('unreadable', 'noDateColumn');
  return indices.find((index) => EXAM_HEADER_PATTERN.test(headers[index])) ?? indices[0];
}
