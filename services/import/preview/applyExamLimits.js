import hashText from '@emotion/hash';

import { truncateText } from '../../../utils/truncateText';
import {
  EXAM_MINUTES_RANGE,
  MAX_EXAM_CODE_LENGTH,
  MAX_EXAM_TITLE_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
} from '../../limits';

const MAX_IDENTIFIER_LENGTH = 255;

// Long UIDs of one calendar often differ only at the end, so a hash keeps them distinct.
function limitIdentifier(identifier) {
  if (identifier.length <= MAX_IDENTIFIER_LENGTH) return identifier;
  const hash = hashText(identifier);
  return truncateText(identifier, MAX_IDENTIFIER_LENGTH - hash.length) + hash;
}

function limitText(text, maxLength) {
  return text ? truncateText(text, maxLength) : null;
}

function isValidDuration(durationMin) {
  return durationMin >= EXAM_MINUTES_RANGE.min && durationMin <= EXAM_MINUTES_RANGE.max;
}

/** Returns a copy of `parsedExam` with every value within the limits of the stored format. */
export function applyExamLimits(parsedExam) {
  const { title, subjectName, code, durationMin, location, externalRef, importKey } = parsedExam;
  return {
    ...parsedExam,
    title: truncateText(title, MAX_EXAM_TITLE_LENGTH),
    subjectName: limitText(subjectName, MAX_SUBJECT_NAME_LENGTH),
    code: limitText(code, MAX_EXAM_CODE_LENGTH),
    durationMin: isValidDuration(durationMin) ? durationMin : null,
    location: limitText(location, MAX_LOCATION_LENGTH),
    externalRef: externalRef ? limitIdentifier(externalRef) : null,
    importKey: limitIdentifier(importKey),
  };
}
