/** The ratings that a learner can give, lowest first. An unrated topic has null. */
export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'];

/** Returns the key of `confidence` in texts and tables: a level, or 'unrated'. */
export function getConfidenceKey(confidence) {
  return confidence ?? 'unrated';
}

/** Returns the number of `topics` for each confidence key. */
export function countByConfidence(topics) {
  const counts = { high: 0, medium: 0, low: 0, unrated: 0 };
  for (const topic of topics) counts[getConfidenceKey(topic.confidence)] += 1;
  return counts;
}
