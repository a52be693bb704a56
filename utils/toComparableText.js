/**
 * Returns a key that is equal for names that differ only in letter case, spacing or Unicode form.
 * It uses upper case, because that also equates "ß" with "SS" and the two Greek sigmas.
 */
export function toComparableText(text) {
  return text.replace(/\s+/g, ' ').toUpperCase().normalize('NFC');
}
