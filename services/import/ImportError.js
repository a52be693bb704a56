/**
 * A file that gives no exams. `code` selects the message, and `causeCode` the explanation.
 *
 * 'unreadable'
 * - 'unknownFormat': not iCalendar, JSON rows or a table with a header row
 * - 'binaryFile': a PDF, a workbook, an image or other non-text data
 * - 'invalidJson'
 * - 'incompleteCalendar': the text ends inside VCALENDAR or VEVENT
 * - 'unclosedQuote': a quoted CSV cell does not end
 * - 'noDateColumn'
 * - 'noTitleColumn'
 * - 'mixedDateOrder': `details` is `{ dayFirstText, monthFirstText }`
 *
 * 'empty'
 * - 'blankFile'
 * - 'noRows'
 * - 'allRowsIgnored': `details` is `{ ignoredRows }`
 *
 * 'tooLarge'
 * - 'tooManyBytes'
 * - 'tooManyRows'
 *
 * 'ambiguousDateOrder': `causeCode` is null; `details` is `{ text, dayFirstDate, monthFirstDate }`
 */
export class ImportError extends Error {
  constructor(code, causeCode = null, details = null) {
    super(`Import failed with code ${code} and causeCode ${causeCode}`);
    this.name = 'ImportError';
    this.code = code;
    this.causeCode = causeCode;
    this.details = details;
  }
}
