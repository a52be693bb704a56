/** Returns one line for each thing that opening data with `damage` leaves out. */
export function listOmissionTexts({ omittedCounts, hasIncompleteStage }, t) {
  const texts = Object.entries(omittedCounts).map(([collectionName, count]) =>
    count === null
      ? t(`recovery.omittedUncounted.${collectionName}`)
      : t(`recovery.omitted.${collectionName}`, { count }),
  );
  return hasIncompleteStage ? [...texts, t('recovery.omittedLatestChange')] : texts;
}
