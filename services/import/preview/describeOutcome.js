/** Returns the message for the `outcome` of `applyImport`: "3 exams and 2 subjects added". */
export function describeOutcome(outcome, { t, formatter }) {
  const { addedExamCount, addedSubjectCount, updatedExamCount, resetSubjects } = outcome;
  const addedItems = [
    addedExamCount > 0 && t('common.examCount', { count: addedExamCount }),
    addedSubjectCount > 0 && t('common.subjectCount', { count: addedSubjectCount }),
  ].filter(Boolean);

  return [
    addedItems.length > 0 && t('import.outcome.added', { items: formatter.formatList(addedItems) }),
    updatedExamCount > 0 && t('import.outcome.updated', { count: updatedExamCount }),
    resetSubjects.length > 0 &&
      t('import.outcome.windowReset', {
        count: resetSubjects.length,
        names: formatter.formatList(resetSubjects.map(({ name }) => name)),
      }),
  ]
    .filter(Boolean)
    .join('. ');
}
