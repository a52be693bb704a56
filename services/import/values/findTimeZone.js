import { findIana, findIanaAliases, WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { memoize } from '../../../utils/memoize';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../../utils/times';

const UTC_PATTERN = /^(?:z|utc|gmt)$/i;
const FIXED_OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;
// Also matches after a vendor's prefix, as in "/example.org/2027/Europe/London".
const IANA_NAME_PATTERN =
  /\b(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific|Etc)(?:\/[\w+-]+){1,2}$/i;
// Intl accepts some of these with an unexpected meaning: it takes BST for Bangladesh.
const AMBIGUOUS_ABBREVIATION_PATTERN = /^(?!CET|EET|WET)[a-z]{3}$/i;

const WINDOWS_NAMES_BY_LOWER_CASE = new Map(
  WINDOWS_TO_IANA_MAP.map(({ windowsName }) => [windowsName.toLowerCase(), windowsName]),
);

/** Parses "UTC", "+0100" or "GMT-5" to milliseconds, or returns null. */
export function parseFixedOffsetMs(zoneName) {
  if (UTC_PATTERN.test(zoneName)) return 0;
  const match = FIXED_OFFSET_PATTERN.exec(zoneName);
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  const offsetMs = (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) * MS_PER_MINUTE;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Includes aliases, because a phone may know only one of Asia/Kolkata and Asia/Calcutta. */
function listIanaNames(zoneName) {
  if (AMBIGUOUS_ABBREVIATION_PATTERN.test(zoneName)) return [];
  const ianaName = IANA_NAME_PATTERN.exec(zoneName)?.[0];
  if (ianaName) return [ianaName, ...findIanaAliases(ianaName)];

  const windowsName = WINDOWS_NAMES_BY_LOWER_CASE.get(zoneName.toLowerCase());
  return windowsName ? findIana(windowsName, '001') : [zoneName];
}

function createZoneFormat(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function measureOffsetMs(zoneFormat, epochMs) {
  const [month, day, year, hour, minute] = zoneFormat.format(epochMs).match(/\d+/g).map(Number);
  // Some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

/**
 * Returns `{ getOffsetMs(epochMs) }` for a UTC offset, an IANA name or a Windows name, or null
 * when this device cannot resolve `zoneName`.
 */
export function findTimeZone(zoneName) {
  const fixedOffsetMs = parseFixedOffsetMs(zoneName);
  if (fixedOffsetMs !== null) return { getOffsetMs: () => fixedOffsetMs };

  for (const ianaName of listIanaNames(zoneName)) {
    const zoneFormat = createZoneFormat(ianaName);
    if (zoneFormat) {
      return { getOffsetMs: memoize((epochMs) => measureOffsetMs(zoneFormat, epochMs)) };
    }
  }
  return null;
}
