import * as v from 'valibot';

import { isValidDateString } from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import { DAY_END_TIME } from '../../utils/times';

// The form that every engine's `Date` parses. `v.isoTimestamp` also accepts an offset of "+01".
const INSTANT_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

export const idSchema = v.pipe(v.string(), v.nonEmpty());
// `v.isoDate` accepts 31 February.
export const dateSchema = v.pipe(v.string(), v.check(isValidDateString));
export const timeSchema = v.pipe(v.string(), v.isoTime());
export const endTimeSchema = v.union([timeSchema, v.literal(DAY_END_TIME)]);
export const instantSchema = v.pipe(
  v.string(),
  v.regex(INSTANT_PATTERN),
  v.check((instant) => isValidDateString(instant.slice(0, 10))),
);

export function createIntegerSchema({ min, max = Infinity }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((text) => countCharacters(text) <= maxLength),
  );
}
