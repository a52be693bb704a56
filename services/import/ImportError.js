/**
 * A file that gives no exams. `code` selects the message, and `causeCode` the explanation.
 *
 * 'unreadable'
 * - 'unknownFormat': no calendar, table or line with an exam date
 * - 'scannedFile': an image, or a PDF whose pages are images
 * - 'passwordProtected'
 * - 'wordDocument'
 * - 'damagedFile': a PDF or workbook that its library rejects
 * - 'binaryFile': any other non-text data
 * - 'invalidEncoding': text that is not UTF-8
 * - 'invalidJson'
 * - 'incompleteCalendar': the text ends inside VCALENDAR or VEVENT
 * - 'unclosedQuote': a quoted CSV cell does not end
 * - 'mixedDateOrder': `details` is `{ dayFirstText, monthFirstText }`
 *
 * 'empty'
 * - 'blankFile'
 * - 'noRows'
 * - 'allRowsIgnored': `details` is `{ ignoredRows, cancelledExams, tables }`
 *
 * 'tooLarge'
 * - 'tooManyBytes'
 * - 'tooManyUnpackedBytes'
 * - 'tooManyPages'
 * - 'tooManyRows'
 *
 * 'unknownColumns': `details` is `{ tables }`
 * - 'noDateColumn'
 * - 'noTitleColumn'
 * - 'unknownHeaders': the roles in `tables` are a guess that the learner has to confirm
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
