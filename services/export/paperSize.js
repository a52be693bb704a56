// In points, portrait.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns `{ width, height }` in points for the paper of `regionCode`, which may be null. */
export function getPaperSize(regionCode, orientation) {
  const { width, height } = LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
  return orientation === 'landscape' ? { width: height, height: width } : { width, height };
}
