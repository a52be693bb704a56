import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { getSubjectExams } from '../../../services/exams/examSchedule';
import { createSubject } from '../../../services/subjects/createSubject';
import { validateSubject } from '../../../services/subjects/validateSubject';
import { findById } from '../../../utils/records';
import { useValidatedForm } from '../../ui/form/useValidatedForm';
import { NEW_SUBJECT_PARAM } from '../subjectRoutes';

function createDefaultValues(subjectId, subjects) {
  const isNew = subjectId === NEW_SUBJECT_PARAM;
  const subject = isNew
    ? createSubject({ name: '', subjects, now: new Date() })
    : findById(subjects, subjectId);
  return subject && { ...subject, isNew, draftExams: [] };
}

/**
 * Creates the subject editor's form. Its values are the subject's fields, `isNew`, and
 * `draftExams`, which hold a new subject's exams until it is saved.
 *
 * Returns null for an unknown `subjectId`. The subject is read once, so the editor stays on screen
 * while it closes after a deletion.
 */
export function useSubjectForm(subjectId) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const [defaultValues] = useState(() => createDefaultValues(subjectId, subjects));

  const form = useValidatedForm({
    defaultValues,
    validate: ({ isNew, draftExams, ...subject }) => {
      const subjectExams = isNew ? draftExams : getSubjectExams(exams, subject.id);
      return validateSubject(subject, { subjects, subjectExams, t, formatter });
    },
  });

  return defaultValues ? form : null;
}
