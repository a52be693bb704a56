import hashText from '@emotion/hash';

import { truncateText } from '../../../utils/truncateText';
import {
  EXAM_MINUTES_RANGE,
  MAX_EXAM_TITLE_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
} from '../../limits';

const MAX_EXTERNAL_REF_LENGTH = 255;

// Long UIDs of one calendar often differ only at the end, so a hash keeps them distinct.
function limitExternalRef(externalRef) {
  if (externalRef.length <= MAX_EXTERNAL_REF_LENGTH) return externalRef;
  const hash = hashText(externalRef);
  return truncateText(externalRef, MAX_EXTERNAL_REF_LENGTH - hash.length) + hash;
}

function isValidDuration(durationMin) {
  return durationMin >= EXAM_MINUTES_RANGE.min && durationMin <= EXAM_MINUTES_RANGE.max;
}

/** Returns `parsedExam` with every value within the limits of the stored format. */
export function applyExamLimits(parsedExam) {
  const { title, subjectName, durationMin, location, externalRef } = parsedExam;
  return {
    ...parsedExam,
    title: truncateText(title, MAX_EXAM_TITLE_LENGTH),
    subjectName: subjectName ? truncateText(subjectName, MAX_SUBJECT_NAME_LENGTH) : null,
    durationMin: isValidDuration(durationMin) ? durationMin : null,
    location: location ? truncateText(location, MAX_LOCATION_LENGTH) : null,
    externalRef: externalRef ? limitExternalRef(externalRef) : null,
  };
}
