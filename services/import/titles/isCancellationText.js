const CANCELLATION_PATTERN = /^[[(*]*cancell?ed(?:$| ?[-–:\])*])|[-–:[(] ?cancell?ed[\])]?$/i;

/** Returns true for "Cancelled", alone or as a label at either end of a title. */
export function isCancellationText(text) {
  return CANCELLATION_PATTERN.test(text);
}
